import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { emailOfferDismissed, selectIsEmailOfferVisible } from '../notificationsSlice';
import { useNotificationSettings } from '../queries';
import ConfirmEmailButton from './ConfirmEmailButton';

/** Offers address confirmation after joining a team, until it is done or dismissed. */
const EmailOffer = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isVisible = useSelector(selectIsEmailOfferVisible);
  const { data: settings } = useNotificationSettings();
  const needsConfirmation =
    settings?.pushEnabled && settings.emailEnabled && !settings.emailConfirmed;
  if (!isVisible || !needsConfirmation) return null;

  return (
    <Card highlighted style={styles.card}>
      <Row gap="xs">
        <Column fill>
          <AppText variant="detail" scaling="compact">
            {t('notifications.email.offer')}
          </AppText>
        </Column>
        <ConfirmEmailButton
          small
          variant="primary"
          icon={null}
          label={t('notifications.email.acceptOffer')}
        />
        <IconButton
          icon="close"
          background="transparent"
          label={t('notifications.email.dismissOffer')}
          onPress={() => dispatch(emailOfferDismissed())}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: 0,
  },
});

export default EmailOffer;
