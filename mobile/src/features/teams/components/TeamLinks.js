import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Column from '../../../components/Column';
import SettingsRow from '../../../components/SettingsRow';

const TeamLinks = ({ teamId, canManage }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      {canManage && (
        <>
          <SettingsRow
            icon="account-plus-outline"
            title={t('teams.invite.title')}
            subtitle={t('teams.invite.hint')}
            onPress={() => navigation.navigate('Invite', { teamId })}
          />
          <SettingsRow
            icon="playlist-plus"
            title={t('roster.add.title')}
            subtitle={t('roster.add.hint')}
            onPress={() => navigation.navigate('AddMembers', { teamId })}
          />
        </>
      )}
      <SettingsRow
        icon="bullhorn-outline"
        title={t('announcements.title')}
        subtitle={t('announcements.hint')}
        onPress={() => navigation.navigate('Announcements', { teamId })}
      />
      <SettingsRow
        icon="table-large"
        title={t('attendanceTable.title')}
        subtitle={t('attendanceTable.hint')}
        onPress={() => navigation.navigate('AttendanceTable', { teamId })}
      />
    </Column>
  );
};

export default TeamLinks;
