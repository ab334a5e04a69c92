import { EXPENSE_KINDS } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import SegmentedInput from './SegmentedInput';

const KindInput = (inputProps) => {
  const { t } = useTranslation();
  return (
    <SegmentedInput
      label={t('fees.kind')}
      options={EXPENSE_KINDS}
      getLabel={(kind) => t(`fees.kinds.${kind}`)}
      {...inputProps}
    />
  );
};

export default KindInput;
