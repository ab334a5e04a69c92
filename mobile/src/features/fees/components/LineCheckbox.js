import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { useFormat } from '../../../i18n/useFormat';
import Amount from './Amount';

const LineCheckbox = ({ title, subtitle, amount, checked, onChange }) => {
  const { formatYen, joinParts } = useFormat();
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      aria-label={joinParts(title, subtitle, formatYen(amount))}
      leading={
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={checked ? 'accentText' : 'secondary'}
        />
      }
      title={title}
      subtitle={subtitle}
      trailing={<Amount value={amount} color={checked ? 'text' : 'secondary'} />}
      onPress={() => onChange(!checked)}
    />
  );
};

export default LineCheckbox;
