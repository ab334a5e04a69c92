import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { fontSizes, radii, spacing } from '../../../theme/tokens';

// Two digits of the figure font fit a half at these ratios of its size.
const FONT_SIZE_PER_WIDTH = 0.7;
const FONT_SIZE_PER_HEIGHT = 0.75;
const LINE_HEIGHT_RATIO = 1.25;

/** One side of the scoreboard. `serviceRole` is `{isServer, label, name?}`, or null. */
const ScoreHalf = ({ names, points, gamesWon, serviceRole, highlighted, onPress }) => {
  const { t } = useTranslation();
  const [fontSize, setFontSize] = useState(fontSizes.hero);
  const fitPoints = ({ nativeEvent: { layout } }) =>
    setFontSize(Math.min(layout.width * FONT_SIZE_PER_WIDTH, layout.height * FONT_SIZE_PER_HEIGHT));
  const label = t('scoreboard.half', {
    name: names.join(t('matches.pairSeparator')),
    points,
    gamesWon,
  });
  const pointsSize = Math.max(fontSize, fontSizes.hero);

  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, serviceRole?.label, serviceRole?.name]
        .filter(Boolean)
        .join(t('common.listSeparator'))}
      highlighted={highlighted}
      onPress={onPress}
      style={styles.half}
    >
      <Column centered style={styles.names}>
        {names.map((name, index) => (
          <AppText
            key={index}
            variant="heading"
            centered
            compact
            numberOfLines={2 / names.length}
            style={styles.name}
          >
            {name}
          </AppText>
        ))}
      </Column>
      <AppText variant="figure" color="secondary" compact centered>
        {gamesWon}
      </AppText>
      <View onLayout={fitPoints} style={styles.points}>
        <AppText
          variant="hero"
          color={highlighted ? 'accentText' : 'text'}
          allowFontScaling={false}
          centered
          style={{ fontSize: pointsSize, lineHeight: pointsSize * LINE_HEIGHT_RATIO }}
        >
          {points}
        </AppText>
      </View>
      <Column gap="xs" centered style={styles.service}>
        {serviceRole && (
          <Row>
            <Badge
              tone={serviceRole.isServer ? 'accentText' : 'secondary'}
              icon={serviceRole.isServer ? 'circle' : 'circle-outline'}
              label={serviceRole.label}
            />
          </Row>
        )}
        {serviceRole?.name && (
          <AppText variant="strong" centered compact numberOfLines={1} style={styles.name}>
            {serviceRole.name}
          </AppText>
        )}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  half: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
  },
  names: { minHeight: 50, justifyContent: 'flex-end' },
  name: { alignSelf: 'stretch' },
  points: { flex: 1, justifyContent: 'center' },
  service: { minHeight: 50 },
});

export default ScoreHalf;
