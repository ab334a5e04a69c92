import { useTranslation } from 'react-i18next';
import SelectInput from '../../../components/form/SelectInput';
import { useProfileLabels } from '../useProfileLabels';

const RegionInput = (props) => {
  const { t } = useTranslation();
  const { listRegionOptions } = useProfileLabels();
  return (
    <SelectInput label={t('profile.region')} options={listRegionOptions()} nullable {...props} />
  );
};

export default RegionInput;
