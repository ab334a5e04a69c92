import { MAILED_CODE, resetSchema } from '@takkyu/core/auth/schemas.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestResetCode, resetPassword, signIn } from '../../../api/auth';
import AppText from '../../../components/AppText';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import { useApi } from '../../../services/context';
import MailedCodeInput from '../components/MailedCodeInput';
import PasswordInput from '../components/PasswordInput';
import ResendCodeButton from '../components/ResendCodeButton';
import { useStartSession } from '../session';

const ResetPasswordScreen = ({ route }) => {
  const { email } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const startSession = useStartSession();
  const acceptedPassword = useRef(null);

  const resetAndSignIn = async ({ code, password }) => {
    // The code is single-use, so a retry after a failed sign-in must not repeat the reset.
    if (acceptedPassword.current !== password) await resetPassword(api, { email, code, password });
    acceptedPassword.current = password;
    await startSession(await signIn(api, { email, password }));
  };

  const form = useAppForm({
    schema: resetSchema,
    defaultValues: { email, code: '', password: '' },
    onSubmit: resetAndSignIn,
  });

  return (
    <FormScreen
      form={form}
      header={<Header title={t('auth.reset.title')} />}
      submitLabel={t('auth.reset.submit')}
    >
      <AppText variant="label">{email}</AppText>
      <AppText color="secondary">
        {t('auth.reset.codePrompt', { minutes: MAILED_CODE.minutes })}
      </AppText>
      <Field form={form} name="code" as={MailedCodeInput} />
      <Field form={form} name="password" as={PasswordInput} label={t('auth.newPassword')} isNew />
      <AppText variant="detail" color="secondary">
        {t('auth.reset.noMailHint')}
      </AppText>
      <ResendCodeButton requestCode={() => requestResetCode(api, { email })} />
    </FormScreen>
  );
};

export default ResetPasswordScreen;
