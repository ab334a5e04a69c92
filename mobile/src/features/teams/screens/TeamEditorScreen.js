import { CALENDAR_COLORS, PERSONAL_COLOR, TEAM_COLOR } from '@takkyu/core/common/colors.js';
import { newTeamSchema } from '@takkyu/core/teams/schemas.js';
import { useTranslation } from 'react-i18next';
import ColorInput from '../../../components/form/ColorInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import { useNewId } from '../../../utils/ids';
import RegionInput from '../../profile/components/RegionInput';
import { useMe } from '../../profile/queries';
import { useCreateTeam, useTeams, useUpdateTeam } from '../queries';

const pickUnusedColor = (teams) => {
  const usedColors = [PERSONAL_COLOR, ...teams.map(({ color }) => color)];
  return Object.values(CALENDAR_COLORS).find((color) => !usedColors.includes(color)) ?? TEAM_COLOR;
};

/** Edits the team `route.params.teamId`, or creates one without it. */
const TeamEditorScreen = ({ navigation, route }) => {
  const teamId = route.params?.teamId;
  const { t } = useTranslation();
  const teams = useTeams().data ?? [];
  const { region } = useMe().data;
  const newTeam = { id: useNewId(), name: '', color: pickUnusedColor(teams), region };
  const createTeam = useCreateTeam();
  const updateTeam = useUpdateTeam();

  const form = useAppForm({
    schema: newTeamSchema,
    defaultValues: teams.find(({ id }) => id === teamId) ?? newTeam,
    onSubmit: teamId ? updateTeam.mutateAsync : createTeam.mutateAsync,
    onSuccess: ({ id }) =>
      teamId ? navigation.goBack() : navigation.replace('Team', { teamId: id }),
  });

  return (
    <FormScreen
      form={form}
      header={<Header title={teamId ? t('teams.edit') : t('teams.create.title')} />}
    >
      <Field form={form} name="name" label={t('teams.name')} />
      <Field
        form={form}
        name="color"
        as={ColorInput}
        label={t('common.color')}
        hint={t('teams.colorHint')}
      />
      <Field form={form} name="region" as={RegionInput} />
    </FormScreen>
  );
};

export default TeamEditorScreen;
