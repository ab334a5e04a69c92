import { emailConfirmationSchema, MAILED_CODE } from '@takkyu/core/auth/schemas.js';
import { useTranslation } from 'react-i18next';
import { requestConfirmationCode } from '../../../api/auth';
import AppText from '../../../components/AppText';
import { useFeedback } from '../../../components/FeedbackProvider';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import MailedCodeInput from '../../auth/components/MailedCodeInput';
import ResendCodeButton from '../../auth/components/ResendCodeButton';
import { useMe } from '../../profile/queries';
import { useConfirmEmail } from '../queries';

const ConfirmEmailScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { email } = useMe().data;
  const confirmEmail = useConfirmEmail();
  const form = useAppForm({
    schema: emailConfirmationSchema,
    defaultValues: { code: '' },
    onSubmit: confirmEmail.mutateAsync,
    onSuccess: () => {
      showToast(t('notifications.email.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      header={<Header title={t('notifications.email.title')} />}
      submitLabel={t('notifications.email.submit')}
    >
      <AppText color="secondary">{t('notifications.email.codePrompt', { email })}</AppText>
      <Field form={form} name="code" as={MailedCodeInput} onSubmitEditing={form.submitForm} />
      <AppText variant="detail" color="secondary">
        {t('notifications.email.codeHint', { minutes: MAILED_CODE.minutes })}
      </AppText>
      <ResendCodeButton requestCode={requestConfirmationCode} />
    </FormScreen>
  );
};

export default ConfirmEmailScreen;
