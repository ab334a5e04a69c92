import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from './Chip';
import OptionSheet from './OptionSheet';

/** A chip that shows the selected one of `options` and opens an OptionSheet. */
const SelectChip = ({ label, options, value, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selected.label}
        aria-label={t('common.labelWithValue', { label, value: selected.label })}
        dotColor={selected.dotColor}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SelectChip;
