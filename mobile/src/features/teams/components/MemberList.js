import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../../components/Icon';
import PersonRow from '../../../components/PersonRow';
import QueryList from '../../../components/QueryList';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { useProfileLabels } from '../../profile/useProfileLabels';
import { useMembers } from '../queries';
import MemberSheet from './MemberSheet';
import RoleBadge from './RoleBadge';

const MemberList = ({ team, actions, header, footer }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const { formatPlayStyle } = useProfileLabels();
  const { userId } = useAccount();
  const membersQuery = useMembers(team.id);
  const [selectedMember, setSelectedMember] = useState(null);
  const navigation = useNavigation();
  const openProfile = (member) => navigation.navigate('PlayerProfile', { userId: member.userId });
  const selectMember = isAdmin(team.role) ? setSelectedMember : openProfile;

  const renderMember = ({ item: member }) => (
    <PersonRow
      person={member}
      subtitle={joinParts(
        member.userId === userId && t('teams.you'),
        !member.hasAccount && t('roster.noAccount'),
        formatPlayStyle(member.playStyle),
      )}
      trailing={
        <>
          <RoleBadge role={member.role} />
          <Icon name="chevron-right" size={20} color="secondary" />
        </>
      }
      onPress={() => selectMember(member)}
    />
  );

  return (
    <>
      <QueryList
        query={membersQuery}
        items={membersQuery.data}
        keyExtractor={(member) => member.userId}
        renderItem={renderMember}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {selectedMember && (
        <MemberSheet
          teamId={team.id}
          member={selectedMember}
          actions={actions}
          onOpenProfile={openProfile}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
};

export default MemberList;
