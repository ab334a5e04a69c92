import { useTranslation } from 'react-i18next';
import ColorInput from '../../../components/form/ColorInput';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { useUpdateCalendar } from '../queries';

const PersonalColorSheet = ({ calendar, onClose }) => {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { mutate, error, isPending, variables } = useUpdateCalendar();
  return (
    <Sheet title={t('calendar.personalColor')} onClose={onClose}>
      <ScrollBody>
        <ColorInput
          label={t('common.color')}
          hideLabel
          hint={t('calendar.personalColorHint')}
          error={error && formatError(error)}
          value={isPending ? variables.color : calendar.color}
          onChange={(color) => mutate({ id: calendar.id, color }, { onSuccess: onClose })}
        />
      </ScrollBody>
    </Sheet>
  );
};

export default PersonalColorSheet;
