import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OptionSheet from '../OptionSheet';
import PickerButton from './PickerButton';

/** `nullable` adds a "Not set" option whose value is null. */
const SelectInput = ({ options, nullable, value, onChange, ...frameProps }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...frameProps}
        valueText={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={frameProps.label}
          options={nullable ? [{ value: null, label: t('common.notSet') }, ...options] : options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SelectInput;
