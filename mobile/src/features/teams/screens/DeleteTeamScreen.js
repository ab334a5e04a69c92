import { teamDeletionSchema } from '@takkyu/core/teams/schemas.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useFeedback } from '../../../components/FeedbackProvider';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import { useDeleteTeam } from '../queries';

const DeleteTeamScreen = ({ navigation, route }) => {
  const { teamId, name } = route.params;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const deleteTeam = useDeleteTeam();
  const form = useAppForm({
    schema: teamDeletionSchema,
    defaultValues: { name: '' },
    onSubmit: (input) => deleteTeam.mutateAsync({ id: teamId, ...input }),
    onSuccess: () => {
      navigation.popToTop();
      showToast(t('teams.delete.done', { name }));
    },
  });

  return (
    <FormScreen
      form={form}
      header={<Header title={t('teams.delete.title')} subtitle={name} />}
      submitLabel={t('teams.delete.title')}
      submitVariant="danger"
    >
      <AppText>{t('teams.delete.warning', { name })}</AppText>
      <Field form={form} name="name" label={t('teams.name')} hint={t('teams.delete.hint')} />
    </FormScreen>
  );
};

export default DeleteTeamScreen;
