import { guestSchema } from '@takkyu/core/matches/schemas.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Field from '../../../components/form/Field';
import { useAppForm } from '../../../components/form/useAppForm';
import ScrollBody from '../../../components/ScrollBody';
import PlayStyleInput from '../../profile/components/PlayStyleInput';

/** `defaultValues` is `{guestName, playStyle}`. */
const GuestForm = ({ defaultValues, onSubmit }) => {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: guestSchema,
    defaultValues,
    onSubmit: (guest) => onSubmit({ ...guest, displayName: guest.guestName }),
  });
  return (
    <ScrollBody>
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
      <Button label={t('common.done')} onPress={form.submitForm} />
    </ScrollBody>
  );
};

export default GuestForm;
