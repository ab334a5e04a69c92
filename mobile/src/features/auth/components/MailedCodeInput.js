import { useTranslation } from 'react-i18next';
import TextBox from '../../../components/form/TextBox';

const MailedCodeInput = (props) => {
  const { t } = useTranslation();
  return (
    <TextBox label={t('auth.code')} inputMode="numeric" autoComplete="one-time-code" {...props} />
  );
};

export default MailedCodeInput;
