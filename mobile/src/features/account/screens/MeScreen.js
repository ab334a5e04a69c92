import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Column from '../../../components/Column';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import SettingsRow from '../../../components/SettingsRow';
import { useFormat } from '../../../i18n/useFormat';
import { selectDisplay } from '../../auth/displaySlice';
import { useSignOut } from '../../auth/useSignOut';
import { useRecord } from '../../matches/queries';
import { useSettingsSummary } from '../../notifications/settingsLabels';
import { useMe } from '../../profile/queries';
import { useTeams } from '../../teams/queries';
import ProfileCard from '../components/ProfileCard';

const MeScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const { joinParts } = useFormat();
  const { appearance } = useSelector(selectDisplay);
  const meQuery = useMe();
  const teamsQuery = useTeams();
  const recordQuery = useRecord(meQuery.data.id);
  const refetchAll = () =>
    Promise.all([meQuery, teamsQuery, recordQuery].map((query) => query.refetch()));
  const notificationSummary = useSettingsSummary();
  const signOut = useSignOut();

  const summarizeTeams = ([firstTeam, ...otherTeams]) => {
    if (!firstTeam) return t('teams.empty.title');
    if (otherTeams.length === 0) return firstTeam.name;
    return t('account.teamSummary', { name: firstTeam.name, otherCount: otherTeams.length });
  };

  return (
    <Screen>
      <Header root title={t('account.title')} />
      <ScrollBody onRefresh={refetchAll}>
        <ProfileCard me={meQuery.data} record={recordQuery.data} />
        <Column>
          <SectionLabel>{t('account.teams')}</SectionLabel>
          <SettingsRow
            icon="account-group"
            title={t('teams.myTeams')}
            subtitle={teamsQuery.data && summarizeTeams(teamsQuery.data)}
            onPress={() => navigation.navigate('MyTeams')}
          />
          <SettingsRow
            icon="plus-circle-outline"
            title={t('teams.create.title')}
            subtitle={t('teams.create.hint')}
            onPress={() => navigation.navigate('TeamEditor')}
          />
          <SettingsRow
            icon="ticket-confirmation-outline"
            title={t('teams.join.title')}
            subtitle={t('teams.join.hint')}
            onPress={() => navigation.navigate('JoinTeam')}
          />
        </Column>
        <Column>
          <SectionLabel>{t('account.settings')}</SectionLabel>
          <SettingsRow
            icon="bell-outline"
            title={t('notifications.settings.title')}
            subtitle={notificationSummary}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <SettingsRow
            icon="calendar-sync"
            title={t('feed.title')}
            subtitle={t('feed.hint')}
            onPress={() => navigation.navigate('CalendarFeed')}
          />
          <SettingsRow
            icon="translate"
            title={t('account.display')}
            subtitle={joinParts(
              t(`auth.languageNames.${i18n.language}`),
              t(`account.appearances.${appearance}`),
            )}
            onPress={() => navigation.navigate('Display')}
          />
          <SettingsRow
            icon="shield-account-outline"
            title={t('account.privacy')}
            subtitle={t('account.privacyHint')}
            onPress={() => navigation.navigate('Account')}
          />
          <SettingsRow
            destructive
            icon="logout"
            title={t('auth.signOut.label')}
            onPress={signOut}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
};

export default MeScreen;
