import { resetCodeSchema } from '@takkyu/core/auth/schemas.js';
import { useTranslation } from 'react-i18next';
import { requestResetCode } from '../../../api/auth';
import AppText from '../../../components/AppText';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import { useApi } from '../../../services/context';
import EmailInput from '../components/EmailInput';

const RequestResetScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const api = useApi();
  const form = useAppForm({
    schema: resetCodeSchema,
    defaultValues: { email: route.params.email },
    onSubmit: (input) => requestResetCode(api, input),
    onSuccess: (_result, { email }) => navigation.replace('ResetPassword', { email }),
  });

  return (
    <FormScreen
      form={form}
      header={<Header title={t('auth.reset.title')} />}
      submitLabel={t('auth.reset.sendCode')}
    >
      <AppText color="secondary">{t('auth.reset.emailPrompt')}</AppText>
      <Field form={form} name="email" as={EmailInput} onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
};

export default RequestResetScreen;
