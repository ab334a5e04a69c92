import { useTranslation } from 'react-i18next';
import SelectInput from '../../../components/form/SelectInput';
import { useProfileLabels } from '../useProfileLabels';

const PlayStyleInput = (props) => {
  const { t } = useTranslation();
  const { listPlayStyleOptions } = useProfileLabels();
  return (
    <SelectInput
      label={t('profile.playStyle')}
      options={listPlayStyleOptions()}
      nullable
      {...props}
    />
  );
};

export default PlayStyleInput;
