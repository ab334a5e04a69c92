import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import InputFrame from '../../../components/form/InputFrame';
import Row from '../../../components/Row';

/** Selects the pasted `columns` that form a name. `value` is their indexes in ascending order. */
const NameColumnsInput = ({ columns, value, onChange }) => {
  const { t } = useTranslation();
  const toggleColumn = (index) =>
    onChange(
      value.includes(index)
        ? value.filter((selectedIndex) => selectedIndex !== index)
        : [...value, index].sort((left, right) => left - right),
    );

  return (
    <InputFrame label={t('roster.add.columns')}>
      <Row wrap>
        {columns.map(({ index, sample }) => (
          <Chip
            key={index}
            role="checkbox"
            aria-checked={value.includes(index)}
            selected={value.includes(index)}
            label={sample}
            onPress={() => toggleColumn(index)}
          />
        ))}
      </Row>
    </InputFrame>
  );
};

export default NameColumnsInput;
