import { ENTRY_KINDS, getDirection } from '@takkyu/core/books/kinds.js';
import { useTranslation } from 'react-i18next';
import SegmentedInput from '../../../components/form/SegmentedInput';
import SelectInput from '../../../components/form/SelectInput';

/** An input for `Field`. The kind also decides whether the entry is spending or income. */
const EntryKindInput = ({ value, onChange }) => {
  const { t } = useTranslation();
  const direction = getDirection(value);
  return (
    <>
      <SegmentedInput
        hideLabel
        label={t('books.entry.direction')}
        options={Object.keys(ENTRY_KINDS)}
        getLabel={(option) => t(`books.${option}`)}
        value={direction}
        onChange={(option) => onChange(ENTRY_KINDS[option][0])}
      />
      <SelectInput
        label={t('books.entry.kind')}
        hint={direction === 'income' && t('books.entry.incomeHint')}
        options={ENTRY_KINDS[direction].map((kind) => ({
          value: kind,
          label: t(`books.kinds.${kind}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default EntryKindInput;
