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
  const canManage = isAdmin(team.role);

  const renderMember = ({ item: member }) => (
    <PersonRow
      person={member}
      subtitle={joinParts(
        member.userId === userId && t('teams.you'),
        formatPlayStyle(member.playStyle),
      )}
      trailing={
        <>
          <RoleBadge role={member.role} />
          {canManage && <Icon name="chevron-right" size={20} color="secondary" />}
        </>
      }
      onPress={canManage ? () => setSelectedMember(member) : undefined}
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
          member={selectedMember}
          actions={actions}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
};

export default MemberList;
