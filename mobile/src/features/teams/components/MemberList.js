import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chevron from '../../../components/Chevron';
import PersonBadgeRow from '../../../components/PersonBadgeRow';
import QueryList from '../../../components/QueryList';
import { useAccount } from '../../../services/context';
import { useProfileLabels } from '../../profile/useProfileLabels';
import { useMembers } from '../queries';
import { getRoleBadge } from '../roleBadge';
import MemberSheet from './MemberSheet';

const MemberList = ({ team, actions, header, footer }) => {
  const { t } = useTranslation();
  const { formatPlayStyle } = useProfileLabels();
  const { userId } = useAccount();
  const membersQuery = useMembers(team.id);
  const [selectedMember, setSelectedMember] = useState(null);
  const navigation = useNavigation();
  const openProfile = (member) => navigation.navigate('PlayerProfile', { userId: member.userId });
  const selectMember = isAdmin(team.role) ? setSelectedMember : openProfile;

  const describeMember = (member) => {
    if (member.userId === actions.pendingUserId) return t('teams.saving');
    if (member.userId === userId) return t('teams.you');
    return member.hasAccount ? formatPlayStyle(member.playStyle) : t('roster.noAccount');
  };

  const renderMember = ({ item: member }) => (
    <PersonBadgeRow
      person={member}
      badge={getRoleBadge(t, member.role)}
      subtitle={describeMember(member)}
      trailing={<Chevron />}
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
