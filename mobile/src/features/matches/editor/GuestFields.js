import { guestSchema } from '@takkyu/core/matches/schemas.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import { useAppForm } from '../../../components/form/useAppForm';
import PlayStyleInput from '../../profile/components/PlayStyleInput';

/** `onSubmit` receives the guest as a player. */
export const useGuestForm = (onSubmit) =>
  useAppForm({
    schema: guestSchema,
    defaultValues: { guestName: '', playStyle: null },
    onSubmit: (guest) => onSubmit({ ...guest, displayName: guest.guestName }),
  });

const GuestFields = ({ form }) => {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
};

export default GuestFields;
