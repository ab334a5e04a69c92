import { EXPENSE_KINDS } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import SelectInput from '../../../components/form/SelectInput';

const KindInput = (inputProps) => {
  const { t } = useTranslation();
  return (
    <SelectInput
      label={t('fees.kind')}
      options={EXPENSE_KINDS.map((kind) => ({ value: kind, label: t(`fees.kinds.${kind}`) }))}
      {...inputProps}
    />
  );
};

export default KindInput;
