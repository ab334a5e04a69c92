import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import SectionLabel from '../../../components/SectionLabel';
import StatRow from '../../../components/StatRow';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';

/** One large `amount` above smaller `stats`, as StatRow takes them. */
const BalanceCard = ({ label, amount, stats, children }) => {
  const { formatYen } = useFormat();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Column centered accessible>
        <SectionLabel>{label}</SectionLabel>
        <AppText
          variant="hero"
          color={amount < 0 ? 'bad' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatYen(amount)}
        </AppText>
      </Column>
      {stats && <StatRow stats={stats} style={styles.stats} />}
      {children}
    </Card>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: spacing.lg, borderRadius: radii.lg },
  stats: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.raised },
}));

export default BalanceCard;
