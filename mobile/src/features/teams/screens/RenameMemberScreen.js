import { memberNameSchema } from '@takkyu/core/teams/schemas.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import { useRenameMember } from '../queries';

const RenameMemberScreen = ({ navigation, route }) => {
  const { teamId, userId, displayName } = route.params;
  const { t } = useTranslation();
  const renameMember = useRenameMember();
  const form = useAppForm({
    schema: memberNameSchema,
    defaultValues: { displayName },
    onSubmit: (input) => renameMember.mutateAsync({ teamId, userId, ...input }),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} header={<Header title={t('roster.rename')} subtitle={displayName} />}>
      <Field form={form} name="displayName" label={t('roster.name')} autoCapitalize="words" />
    </FormScreen>
  );
};

export default RenameMemberScreen;
