import { useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import SectionLabel from '../../../components/SectionLabel';
import StatRow from '../../../components/StatRow';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import FigureRow from './FigureRow';

// In points at text scale 1. In a shorter window the tall layout would push the list off screen.
const MIN_TALL_WINDOW_HEIGHT = 700;

/** One large `amount` above smaller `stats`, a list of `{label, value, color?}`. */
const BalanceCard = ({ label, amount, stats = [], children }) => {
  const { formatYen } = useFormat();
  const { textScales } = useTheme();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const value = formatYen(amount);
  const color = amount < 0 ? 'bad' : 'text';

  if (height / textScales.body < MIN_TALL_WINDOW_HEIGHT) {
    return (
      <Card style={styles.shortCard}>
        <FigureRow variant="headline" label={label} value={value} color={color} />
        {stats.map((stat) => (
          <FigureRow key={stat.label} {...stat} />
        ))}
        {children}
      </Card>
    );
  }

  return (
    <Card style={styles.tallCard}>
      <Column centered accessible>
        <SectionLabel>{label}</SectionLabel>
        <AppText variant="hero" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      </Column>
      {stats.length > 0 && <StatRow stats={stats} style={styles.stats} />}
      {children}
    </Card>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  shortCard: { gap: 2 },
  tallCard: { paddingVertical: spacing.lg, borderRadius: radii.lg },
  stats: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.raised },
}));

export default BalanceCard;
