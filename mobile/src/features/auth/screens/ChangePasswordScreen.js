import { passwordChangeSchema } from '@takkyu/core/auth/schemas.js';
import { useTranslation } from 'react-i18next';
import { changePassword } from '../../../api/auth';
import { useFeedback } from '../../../components/FeedbackProvider';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import { useApi } from '../../../services/context';
import PasswordInput from '../components/PasswordInput';

const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const api = useApi();
  const { showToast } = useFeedback();
  const form = useAppForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: (input) => changePassword(api, input),
    onSuccess: () => {
      showToast(t('auth.changePassword.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} header={<Header title={t('auth.changePassword.title')} />}>
      <Field
        form={form}
        name="currentPassword"
        as={PasswordInput}
        label={t('auth.currentPassword')}
      />
      <Field form={form} name="password" as={PasswordInput} label={t('auth.newPassword')} isNew />
    </FormScreen>
  );
};

export default ChangePasswordScreen;
