import Icon from '../../../components/Icon';
import { useFormat } from '../../../i18n/useFormat';
import AmountRow from './AmountRow';

const LineCheckbox = ({ title, amount, details = [], checked, onChange }) => {
  const { formatYen, joinParts } = useFormat();
  return (
    <AmountRow
      role="checkbox"
      aria-checked={checked}
      aria-label={joinParts(title, ...details, formatYen(amount))}
      leading={
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={checked ? 'accentText' : 'secondary'}
        />
      }
      title={title}
      amount={amount}
      amountColor={checked ? 'text' : 'secondary'}
      details={details}
      onPress={() => onChange(!checked)}
    />
  );
};

export default LineCheckbox;
