import { useNavigation } from '@react-navigation/native';
import { requestConfirmationCode } from '../../api/auth';
import { useFeedback } from '../../components/FeedbackProvider';
import { useApiMutation } from '../../services/useApiMutation';

/** `startConfirmation` mails a code, then opens the screen that takes it. */
export const useEmailConfirmation = () => {
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const { mutate, isPending } = useApiMutation(requestConfirmationCode);
  const startConfirmation = () =>
    mutate(undefined, { onSuccess: () => navigation.navigate('ConfirmEmail'), onError: showError });
  return { startConfirmation, isPending };
};
