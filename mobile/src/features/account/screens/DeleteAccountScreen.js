import { accountDeletionSchema } from '@takkyu/core/account/schemas.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useFeedback } from '../../../components/FeedbackProvider';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { SUBMIT_CANCELLED, useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import SectionLabel from '../../../components/SectionLabel';
import PasswordInput from '../../auth/components/PasswordInput';
import { useEndSession } from '../../auth/session';
import HandOverSheet from '../components/HandOverSheet';
import { useDeleteAccount } from '../queries';

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { confirmAction, showToast } = useFeedback();
  const endSession = useEndSession();
  const deletion = useDeleteAccount();
  const form = useAppForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    onSubmit: async (input) => {
      const isConfirmed = await confirmAction({
        title: t('account.delete.confirmTitle'),
        message: t('account.delete.confirmMessage'),
        confirmLabel: t('account.delete.confirm'),
        destructive: true,
      });
      if (!isConfirmed) return SUBMIT_CANCELLED;
      await deletion.mutateAsync(input);
      showToast(t('account.delete.done'));
      return endSession();
    },
  });

  // Replaces this screen, whose leave guard would interrupt leaving or deleting the team.
  const openTeam = (teamId) => {
    form.markFinished();
    navigation.replace('Team', { teamId });
  };

  return (
    <FormScreen
      form={form}
      header={<Header title={t('account.delete.title')} />}
      submitLabel={t('account.delete.submit')}
      submitVariant="danger"
    >
      <Card>
        <SectionLabel>{t('account.delete.deletedTitle')}</SectionLabel>
        <AppText>{t('account.delete.deleted')}</AppText>
      </Card>
      <Card>
        <SectionLabel>{t('account.delete.keptTitle')}</SectionLabel>
        <AppText>{t('account.delete.kept')}</AppText>
      </Card>
      <Field form={form} name="password" as={PasswordInput} label={t('auth.currentPassword')} />
      {deletion.error?.code === 'handOverTeams' && (
        <HandOverSheet
          teams={deletion.error.details.teams}
          onSelect={openTeam}
          onClose={deletion.reset}
        />
      )}
    </FormScreen>
  );
};

export default DeleteAccountScreen;
