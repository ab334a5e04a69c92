import { useTranslation } from 'react-i18next';
import TextBox from '../../../components/form/TextBox';

/** An input for `Field`. Its value is the typed text, which `typedYen` in core casts to yen. */
const AmountInput = (inputProps) => {
  const { t } = useTranslation();
  return <TextBox label={t('fees.amount')} inputMode="numeric" placeholder="¥" {...inputProps} />;
};

export default AmountInput;
