import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { createStylesHook } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import NarrowName from '../../matches/components/NarrowName';
import PointsFigure from './PointsFigure';

// Both halves reserve two lines of names and of status, so that their points line up.
const TWO_LINE_HEIGHT = 50;

/**
 * One side of the scoreboard. `leadingPoints` is the higher of both sides' points.
 * `status` is `{icon, label, name?}` for the server, receiver or winner, or null.
 */
const ScoreHalf = ({ names, points, leadingPoints, gamesWon, status, highlighted, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('scoreboard.half', {
    name: names.join(t('matches.pairSeparator')),
    points,
    gamesWon,
  });

  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, status?.label, status?.name]
        .filter(Boolean)
        .join(t('common.listSeparator'))}
      highlighted={highlighted}
      onPress={onPress}
      style={styles.half}
    >
      <Column centered style={styles.names}>
        {names.length === 1 ? (
          <NarrowName name={names[0]} variant="heading" centered />
        ) : (
          names.map((name, index) => (
            <AppText
              key={index}
              variant="heading"
              centered
              scaling="compact"
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </AppText>
          ))
        )}
      </Column>
      <Row gap="xs" style={styles.gamesWon}>
        <AppText variant="hero" color="secondary" allowFontScaling={false}>
          {gamesWon}
        </AppText>
        <AppText variant="caption" color="secondary" scaling="compact">
          {t('scoreboard.gameUnit', { count: gamesWon })}
        </AppText>
      </Row>
      <PointsFigure points={points} leadingPoints={leadingPoints} highlighted={highlighted} />
      <Column gap="xs" centered style={styles.status}>
        {status && (
          <Row>
            <Badge
              tone={highlighted ? 'accentText' : 'secondary'}
              icon={status.icon}
              label={status.label}
            />
          </Row>
        )}
        {status?.name && (
          <AppText
            variant="strong"
            centered
            scaling="compact"
            numberOfLines={1}
            style={styles.name}
          >
            {status.name}
          </AppText>
        )}
      </Column>
    </Card>
  );
};

const useStyles = createStylesHook(({ textScales }) => ({
  half: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  names: {
    minHeight: TWO_LINE_HEIGHT * textScales.compact,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
  },
  name: { alignSelf: 'stretch' },
  gamesWon: { justifyContent: 'center', alignItems: 'baseline' },
  status: { minHeight: TWO_LINE_HEIGHT * textScales.compact, paddingHorizontal: spacing.xs },
}));

export default ScoreHalf;
