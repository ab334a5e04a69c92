import { joinSchema } from '@takkyu/core/teams/schemas.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import { useFeedback } from '../../../components/FeedbackProvider';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import { emailOfferShown } from '../../notifications/notificationsSlice';
import { useJoinTeam } from '../queries';

/** A link fills in `route.params.code` but does not join: joining shows the profile to the team. */
const JoinTeamScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const dispatch = useDispatch();
  const joinTeam = useJoinTeam();
  const linkedCode = route.params?.code;
  const form = useAppForm({
    schema: joinSchema,
    defaultValues: { code: linkedCode ?? '' },
    onSubmit: joinTeam.mutateAsync,
    onSuccess: ({ name }) => {
      showToast(t('teams.join.done', { name }));
      dispatch(emailOfferShown());
      navigation.popTo('Tabs', { screen: 'Schedule' });
    },
  });

  return (
    <FormScreen
      form={form}
      header={<Header title={t('teams.join.title')} />}
      submitLabel={t('teams.join.submit')}
    >
      <AppText color="secondary">
        {t(linkedCode ? 'teams.join.linkPrompt' : 'teams.join.prompt')}
      </AppText>
      <Field
        form={form}
        name="code"
        label={t('teams.invite.code')}
        placeholder="ABCD-2345"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
      {joinTeam.error?.code === 'inviteInvalid' && <AppText>{t('teams.join.invalidHint')}</AppText>}
    </FormScreen>
  );
};

export default JoinTeamScreen;
