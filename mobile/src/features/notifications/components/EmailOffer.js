import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import { emailOfferDismissed, selectIsEmailOfferVisible } from '../notificationsSlice';
import { useNotificationSettings } from '../queries';
import { useEmailConfirmation } from '../useEmailConfirmation';

/** Offers address confirmation after joining a team, until it is done or dismissed. */
const EmailOffer = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isVisible = useSelector(selectIsEmailOfferVisible);
  const { data: settings } = useNotificationSettings();
  const { startConfirmation, isPending } = useEmailConfirmation();
  const needsConfirmation =
    settings?.pushEnabled && settings.emailEnabled && !settings.emailConfirmed;
  if (!isVisible || !needsConfirmation) return null;

  return (
    <Banner
      icon="email-outline"
      caption={t('notifications.email.offer')}
      text={t('notifications.email.acceptOffer')}
      busy={isPending}
      dismissLabel={t('notifications.email.dismissOffer')}
      onPress={startConfirmation}
      onDismiss={() => dispatch(emailOfferDismissed())}
    />
  );
};

export default EmailOffer;
