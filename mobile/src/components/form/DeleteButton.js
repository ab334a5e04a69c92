import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Button from '../Button';
import { useFeedback } from '../FeedbackProvider';
import { SUBMIT_CANCELLED } from './useAppForm';

/**
 * Runs `onDelete`, after `dialog` is confirmed if there is one, and then `onDeleted`, which can
 * navigate past the leave guard of the optional `form`. `onDelete` may resolve to `SUBMIT_CANCELLED`.
 */
const DeleteButton = ({ form, label, icon = 'trash-can-outline', dialog, onDelete, onDeleted }) => {
  const navigation = useNavigation();
  const { confirmAction, showError } = useFeedback();
  const deletion = useMutation({ mutationFn: onDelete, onError: showError });

  const handleResult = (result) => {
    // The user may have moved to another screen during a slow request.
    if (result === SUBMIT_CANCELLED || !navigation.isFocused()) return;
    form?.markFinished();
    onDeleted();
  };

  const handlePress = async () => {
    const isConfirmed = !dialog || (await confirmAction({ ...dialog, destructive: true }));
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: handleResult });
  };

  return (
    <Button
      variant="dangerText"
      icon={icon}
      label={label}
      busy={deletion.isPending}
      onPress={handlePress}
    />
  );
};

export default DeleteButton;
