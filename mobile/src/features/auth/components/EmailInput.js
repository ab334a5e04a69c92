import { useTranslation } from 'react-i18next';
import TextBox from '../../../components/form/TextBox';

const EmailInput = (props) => {
  const { t } = useTranslation();
  return (
    <TextBox
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailInput;
