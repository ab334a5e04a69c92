import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';

/** After the `dialog` is confirmed, runs `mutation` with `input` and closes the screen of `form`. */
const DeleteButton = ({ form, label, icon = 'trash-can-outline', dialog, mutation, input }) => {
  const navigation = useNavigation();
  const { confirmAction, showError } = useFeedback();

  const closeScreen = () => {
    form.markFinished();
    navigation.goBack();
  };

  const handlePress = async () => {
    const isConfirmed = await confirmAction({ ...dialog, destructive: true });
    if (isConfirmed) mutation.mutate(input, { onSuccess: closeScreen, onError: showError });
  };

  return (
    <Button
      variant="dangerText"
      icon={icon}
      label={label}
      busy={mutation.isPending}
      onPress={handlePress}
    />
  );
};

export default DeleteButton;
