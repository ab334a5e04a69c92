import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import NarrowName from '../components/NarrowName';
import PlayerAvatar from '../components/PlayerAvatar';
import { formatRankFigure } from '../figures';

const STEP_HEIGHTS_BY_RANK = { 1: 84, 2: 68, 3: 56 };

/** The first three of the ranking's `rows`. Players who share a rank stand equally high. */
const Podium = ({ rows: [first, second, third] }) => {
  const { t } = useTranslation();
  const { textScales } = useTheme();
  const styles = useStyles();
  return (
    <Row style={styles.podium}>
      {[second, first, third].filter(Boolean).map((row) => {
        const isTop = row.rank === 1;
        return (
          <Column key={row.userId} gap="xs" fill centered accessible style={styles.column}>
            <View style={isTop && styles.ring}>
              <PlayerAvatar player={row} size={isTop ? 56 : 48} />
            </View>
            <NarrowName name={row.displayName} centered />
            <Column
              centered
              style={[
                styles.step,
                isTop && styles.topStep,
                { minHeight: STEP_HEIGHTS_BY_RANK[row.rank] * textScales.compact },
              ]}
            >
              <AppText variant="smallFigure" color="accentText" scaling="compact">
                {formatRankFigure(row)}
              </AppText>
              <Row gap="xs">
                {isTop && <Icon name="trophy" size={14} color="accentText" />}
                <AppText variant="caption" color="secondary">
                  {t(`records.rankings.podium.${row.rank}`)}
                </AppText>
              </Row>
            </Column>
          </Column>
        );
      })}
    </Row>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  podium: { alignItems: 'flex-end', justifyContent: 'center' },
  column: { maxWidth: '33%' },
  ring: { borderRadius: radii.full, borderWidth: 2, borderColor: colors.accent },
  step: {
    alignSelf: 'stretch',
    paddingVertical: spacing.xs,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  topStep: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
}));

export default Podium;
