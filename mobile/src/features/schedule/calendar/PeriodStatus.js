import { listAgendaRows } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { createStylesHook } from '../../../theme/theme';
import { radii, sizes, spacing } from '../../../theme/tokens';

/** Says why a grid of `days` is blank: it is loading, it failed to load, or it has no events. */
const PeriodStatus = ({ query: { data, error, refetch }, days }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (data && listAgendaRows(data, days).length > 0) return null;

  const hasFailed = !data && Boolean(error);
  const unloadedMessage = hasFailed ? t('common.loadFailed') : t('common.loading');
  return (
    <Row role="status" spread wrap style={[styles.bar, !hasFailed && styles.inert]}>
      <AppText variant="detail" scaling="compact" style={styles.message}>
        {data ? t('calendar.empty.hint') : unloadedMessage}
      </AppText>
      {hasFailed && (
        <Button small variant="text" label={t('common.retry')} onPress={() => refetch()} />
      )}
    </Row>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: sizes.floatingButton + spacing.lg + spacing.md,
    bottom: spacing.xl,
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    gap: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.raised,
  },
  message: { paddingVertical: spacing.sm },
  inert: { pointerEvents: 'none' },
}));

export default PeriodStatus;
