import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/form/FormSheet';
import GuestFields, { useGuestForm } from '../../matches/editor/GuestFields';

const GuestSheet = ({ onSubmit, onClose }) => {
  const { t } = useTranslation();
  const form = useGuestForm(onSubmit);
  return (
    <FormSheet
      form={form}
      title={t('matches.guest')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <GuestFields form={form} />
    </FormSheet>
  );
};

export default GuestSheet;
