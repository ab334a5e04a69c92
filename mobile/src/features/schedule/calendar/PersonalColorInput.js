import { useTranslation } from 'react-i18next';
import ColorInput from '../../../components/form/ColorInput';
import { useFormat } from '../../../i18n/useFormat';
import { useUpdateCalendar } from '../queries';

const PersonalColorInput = ({ calendar, onSaved }) => {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { mutate, error, isPending, variables } = useUpdateCalendar();
  return (
    <ColorInput
      label={t('calendar.personalColor')}
      hint={t('calendar.personalColorHint')}
      error={error && formatError(error)}
      value={isPending ? variables.color : calendar.color}
      onChange={(color) => mutate({ id: calendar.id, color }, { onSuccess: onSaved })}
    />
  );
};

export default PersonalColorInput;
