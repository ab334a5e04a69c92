import { newVisitorSchema } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import { useNewId } from '../../../utils/ids';
import { useAddVisitor } from '../queries';

const VisitorSheet = ({ eventId, onClose }) => {
  const { t } = useTranslation();
  const id = useNewId();
  const { mutateAsync } = useAddVisitor();
  const form = useAppForm({
    schema: newVisitorSchema,
    defaultValues: { id, displayName: '' },
    onSubmit: (visitor) => mutateAsync({ ...visitor, eventId }),
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title={t('schedule.visitors.add')} onClose={onClose}>
      <Field
        form={form}
        name="displayName"
        label={t('schedule.visitors.name')}
        hint={t('schedule.visitors.hint')}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
};

export default VisitorSheet;
