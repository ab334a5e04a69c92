import { PAYMENT_METHODS } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import SegmentedInput from '../../../components/form/SegmentedInput';

const MethodInput = (inputProps) => {
  const { t } = useTranslation();
  return (
    <SegmentedInput
      label={t('collection.method')}
      options={PAYMENT_METHODS}
      getLabel={(method) => t(`collection.methods.${method}`)}
      {...inputProps}
    />
  );
};

export default MethodInput;
