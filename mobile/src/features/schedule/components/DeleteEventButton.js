import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';

/** `onDelete` resolves to true once the event is deleted, and `onDeleted` then runs. */
const DeleteEventButton = ({ onDelete, onDeleted }) => {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteEvent = async () => {
    setIsDeleting(true);
    try {
      if (await onDelete()) onDeleted();
    } catch (error) {
      showError(error);
    }
    setIsDeleting(false);
  };

  return (
    <Button
      variant="dangerText"
      icon="trash-can-outline"
      label={t('schedule.delete.action')}
      busy={isDeleting}
      onPress={deleteEvent}
    />
  );
};

export default DeleteEventButton;
