import { foldSearchText } from '@takkyu/core/profile/search.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Header from '../../../components/Header';
import PersonBadgeRow from '../../../components/PersonBadgeRow';
import QueryList from '../../../components/QueryList';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SectionLabel from '../../../components/SectionLabel';
import SelectChip from '../../../components/SelectChip';
import SettingsRow from '../../../components/SettingsRow';
import { useAccount } from '../../../services/context';
import { useProfileLabels } from '../../profile/useProfileLabels';
import { useMembers, useTeams } from '../../teams/queries';
import { getRoleBadge } from '../../teams/roleBadge';
import { toTeamOption } from '../../teams/teamOptions';
import NoTeammatesState from '../components/NoTeammatesState';
import SearchBox from '../components/SearchBox';

const NewMessageScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { formatPlayStyle } = useProfileLabels();
  const [selectedTeamId, setSelectedTeamId] = useState(null);
  const [nameFilter, setNameFilter] = useState('');
  const teamsQuery = useTeams();
  const teams = teamsQuery.data ?? [];
  const team = teams.find(({ id }) => id === selectedTeamId) ?? teams[0];
  const membersQuery = useMembers(team?.id);
  const foldedFilter = foldSearchText(nameFilter);
  const isFiltering = team !== undefined && foldedFilter !== '';
  const teammates = membersQuery.data
    ?.filter((member) => member.hasAccount && member.userId !== userId)
    .filter((member) => foldSearchText(member.displayName).includes(foldedFilter));

  const playerSearchRow = (
    <SettingsRow
      icon="account-search-outline"
      title={t('messages.search.title')}
      subtitle={t('messages.search.hint')}
      onPress={() => navigation.navigate('PlayerSearch', { searchText: nameFilter })}
    />
  );

  // The filter comes first and hides the search row, so that matches show above the keyboard.
  const header = (
    <Column gap="sm">
      {team && (
        <SearchBox
          label={t('messages.picker.filter')}
          value={nameFilter}
          onChange={setNameFilter}
        />
      )}
      {!isFiltering && playerSearchRow}
      {teams.length === 1 && <SectionLabel>{t('messages.picker.teammates')}</SectionLabel>}
      {teams.length > 1 && (
        <Row>
          <SelectChip
            label={t('messages.picker.team')}
            options={teams.map(toTeamOption)}
            value={team.id}
            onChange={setSelectedTeamId}
          />
        </Row>
      )}
    </Column>
  );

  const noMatchState = (
    <Column>
      <AppText color="secondary">{t('messages.picker.noMatch')}</AppText>
      {playerSearchRow}
    </Column>
  );

  return (
    <Screen>
      <Header title={t('messages.picker.title')} />
      <QueryList
        query={team ? membersQuery : teamsQuery}
        items={teammates}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyExtractor={(member) => member.userId}
        renderItem={({ item }) => (
          <PersonBadgeRow
            person={item}
            badge={getRoleBadge(t, item.role)}
            subtitle={formatPlayStyle(item.playStyle)}
            onPress={() => navigation.replace('Conversation', { userId: item.userId })}
          />
        )}
        ListHeaderComponent={header}
        emptyState={isFiltering ? noMatchState : <NoTeammatesState team={team} />}
      />
    </Screen>
  );
};

export default NewMessageScreen;
