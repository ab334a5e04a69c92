import { EXPENSE_KINDS } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import InputFrame from '../../../components/form/InputFrame';
import SegmentedControl from '../../../components/SegmentedControl';

const KindInput = ({ value, error, onChange }) => {
  const { t } = useTranslation();
  const label = t('fees.kind');
  const options = EXPENSE_KINDS.map((kind) => ({ value: kind, label: t(`fees.kinds.${kind}`) }));
  return (
    <InputFrame label={label} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </InputFrame>
  );
};

export default KindInput;
