import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { requestConfirmationCode } from '../../../api/auth';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useApiMutation } from '../../../services/useApiMutation';

/** Mails a code, then opens the screen that takes it. */
const ConfirmEmailButton = (buttonProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const { mutate, isPending } = useApiMutation(requestConfirmationCode);
  const requestCode = () =>
    mutate(undefined, { onSuccess: () => navigation.navigate('ConfirmEmail'), onError: showError });

  return (
    <Button
      variant="secondary"
      icon="email-check-outline"
      label={t('notifications.email.sendCode')}
      busy={isPending}
      onPress={requestCode}
      {...buttonProps}
    />
  );
};

export default ConfirmEmailButton;
