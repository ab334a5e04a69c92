import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import { SUBMIT_CANCELLED } from '../../../components/form/useAppForm';

/**
 * Runs `onDelete`, after `dialog` is confirmed if there is one, and then pops `screenCount` screens
 * starting with that of `form`. `onDelete` may resolve to `SUBMIT_CANCELLED`.
 */
const DeleteButton = ({
  form,
  label,
  icon = 'trash-can-outline',
  dialog,
  screenCount = 1,
  onDelete,
}) => {
  const navigation = useNavigation();
  const { confirmAction, showError } = useFeedback();
  const deletion = useMutation({ mutationFn: onDelete, onError: showError });

  const closeScreens = (result) => {
    // The user may have moved to another screen during a slow request.
    if (result === SUBMIT_CANCELLED || !navigation.isFocused()) return;
    form.markFinished();
    navigation.pop(screenCount);
  };

  const handlePress = async () => {
    const isConfirmed = !dialog || (await confirmAction({ ...dialog, destructive: true }));
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: closeScreens });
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
