import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useApiMutation } from '../../../services/useApiMutation';

/** `requestCode(api)` asks the server to mail a new code. */
const ResendCodeButton = ({ requestCode }) => {
  const { t } = useTranslation();
  const { showToast, showError } = useFeedback();
  const { mutate, isPending } = useApiMutation(requestCode);
  const resendCode = () => {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    mutate(undefined, { onSuccess: () => showToast(t('auth.codeResent')), onError: showError });
  };

  return (
    <Button variant="text" label={t('auth.resendCode')} busy={isPending} onPress={resendCode} />
  );
};

export default ResendCodeButton;
