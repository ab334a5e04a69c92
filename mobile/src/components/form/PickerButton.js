import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import AppText from '../AppText';
import Column from '../Column';
import Icon from '../Icon';
import Touchable from '../Touchable';
import InputFrame, { useInputBoxStyles } from './InputFrame';

/** A button styled as an input, which shows `valueText` and opens a picker. */
const PickerButton = ({ label, hideLabel, hint, error, valueText, icon, onPress }) => {
  const { t } = useTranslation();
  const boxStyles = useInputBoxStyles();
  const shownText = valueText ?? t('common.notSet');

  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <InputFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value: shownText })}
        onPress={openPicker}
        style={[boxStyles.box, boxStyles.padded, error && boxStyles.invalid]}
      >
        <Column fill>
          <AppText color={valueText ? 'text' : 'secondary'}>{shownText}</AppText>
        </Column>
        <Icon name={icon} size={18} color="accentText" />
      </Touchable>
    </InputFrame>
  );
};

export default PickerButton;
