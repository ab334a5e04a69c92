import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/context';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const OfflineBar = ({ message }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row role="status" aria-live="polite" accessible style={styles.bar}>
      <Icon name="cloud-off-outline" size={16} />
      <AppText variant="caption" scaling="grid">
        {message ?? t('common.offline')}
      </AppText>
    </Row>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.raised,
  },
}));

export default OfflineBar;
