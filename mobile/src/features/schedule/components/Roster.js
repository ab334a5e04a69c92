import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import PersonRow from '../../../components/PersonRow';
import { useFormat } from '../../../i18n/useFormat';
import AnswerBadge from './AnswerBadge';
import MemberAnswerSheet from './MemberAnswerSheet';

const COLLAPSED_ROW_COUNT = 5;
const ANSWER_ORDER = ['yes', 'maybe', 'no', null];

const compareByAnswer = (a, b) => ANSWER_ORDER.indexOf(a.answer) - ANSWER_ORDER.indexOf(b.answer);

/** Each member's answer. An admin taps a row to change it. */
const Roster = ({ event, pendingUserIds }) => {
  const { t } = useTranslation();
  const { formatName, joinParts } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedUserId, setEditedUserId] = useState(null);
  const editedMember = event.roster.find(({ userId }) => userId === editedUserId);
  const canEdit = isAdmin(event.role) && !event.cancelledAt;
  const members = [...event.roster].sort(compareByAnswer);

  const getAnswerStatus = ({ userId, answeredBy, answeredByName }) => {
    if (pendingUserIds.includes(userId)) return t('common.pending');
    return (
      answeredBy &&
      answeredBy !== userId &&
      t('schedule.roster.answeredBy', { name: formatName(answeredByName) })
    );
  };

  return (
    <>
      <Divider />
      {canEdit && (
        <AppText variant="caption" color="secondary">
          {t('schedule.roster.editHint')}
        </AppText>
      )}
      {(isExpanded ? members : members.slice(0, COLLAPSED_ROW_COUNT)).map((member) => (
        <PersonRow
          key={member.userId}
          person={member}
          subtitle={joinParts(member.note, getAnswerStatus(member))}
          trailing={<AnswerBadge answer={member.answer} />}
          onPress={canEdit ? () => setEditedUserId(member.userId) : undefined}
        />
      ))}
      {members.length > COLLAPSED_ROW_COUNT && (
        <Button
          small
          variant="text"
          label={
            isExpanded
              ? t('schedule.roster.showFewer')
              : t('schedule.roster.showAll', { total: members.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {editedMember && (
        <MemberAnswerSheet
          event={event}
          member={editedMember}
          onClose={() => setEditedUserId(null)}
        />
      )}
    </>
  );
};

export default Roster;
