import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import AddTeamButtons from '../../teams/components/AddTeamButtons';

/** `team` has no other account holder, or is undefined if the user has no team. */
const NoTeammatesState = ({ team }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-group"
      title={t('messages.picker.emptyTitle')}
      message={t('messages.picker.emptyMessage')}
    >
      {!team && <AddTeamButtons />}
      {isAdmin(team?.role) && (
        <Button
          icon="account-plus-outline"
          label={t('teams.invite.title')}
          onPress={() => navigation.navigate('Invite', { teamId: team.id })}
        />
      )}
    </EmptyState>
  );
};

export default NoTeammatesState;
