import {
  MAX_ANNOUNCEMENT_LENGTH,
  newAnnouncementSchema,
} from '@takkyu/core/announcements/schemas.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import { useNewId } from '../../../utils/ids';
import { useCreateAnnouncement } from '../queries';

const NewAnnouncementSheet = ({ teamId, onClose }) => {
  const { t } = useTranslation();
  const createAnnouncement = useCreateAnnouncement(teamId);
  const form = useAppForm({
    schema: newAnnouncementSchema,
    defaultValues: { id: useNewId(), text: '' },
    onSubmit: (input) => createAnnouncement.mutateAsync({ teamId, ...input }),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('announcements.new')}
      submitLabel={t('announcements.post')}
      onClose={onClose}
    >
      <Field
        form={form}
        name="text"
        label={t('announcements.text')}
        hint={t('announcements.textHint', { max: MAX_ANNOUNCEMENT_LENGTH })}
        multiline
      />
    </FormSheet>
  );
};

export default NewAnnouncementSheet;
