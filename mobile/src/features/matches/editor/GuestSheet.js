import { guestSchema } from '@takkyu/core/matches/schemas.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import PlayStyleInput from '../../profile/components/PlayStyleInput';

/** `defaultValues` is `{guestName, playStyle}`. */
const GuestSheet = ({ defaultValues, onSubmit, onClose }) => {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: guestSchema,
    defaultValues,
    onSubmit: (guest) => onSubmit({ ...guest, displayName: guest.guestName }),
  });
  return (
    <FormSheet
      form={form}
      title={t('matches.guest')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <Field
        form={form}
        name="guestName"
        label={t('matches.picker.guestName')}
        autoCorrect={false}
      />
      <Field
        form={form}
        name="playStyle"
        as={PlayStyleInput}
        hint={t('matches.picker.styleHint')}
      />
    </FormSheet>
  );
};

export default GuestSheet;
