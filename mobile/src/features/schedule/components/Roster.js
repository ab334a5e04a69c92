import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import PersonRow from '../../../components/PersonRow';
import Sheet from '../../../components/Sheet';
import { useScrollProps } from '../../../components/useScrollProps';
import WindowedList from '../../../components/WindowedList';
import { useFormat } from '../../../i18n/useFormat';
import AnswerBadge from './AnswerBadge';
import AnswerNoteButton from './AnswerNoteButton';
import MemberAnswerSheet from './MemberAnswerSheet';

const PREVIEW_ROW_COUNT = 5;
const ANSWER_ORDER = ['yes', 'maybe', 'no', null];

const compareByAnswer = (a, b) => ANSWER_ORDER.indexOf(a.answer) - ANSWER_ORDER.indexOf(b.answer);

/** Each member's answer. An admin taps a row to change it. */
const Roster = ({ event, pendingUserIds }) => {
  const { t } = useTranslation();
  const { formatName, joinParts } = useFormat();
  const scrollProps = useScrollProps();
  const [isListOpen, setIsListOpen] = useState(false);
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

  const renderMember = (member) => (
    <PersonRow
      key={member.userId}
      person={member}
      subtitle={joinParts(member.note, getAnswerStatus(member))}
      trailing={<AnswerBadge answer={member.answer} />}
      onPress={canEdit ? () => setEditedUserId(member.userId) : undefined}
    />
  );

  const answerSheet = editedMember && (
    <MemberAnswerSheet
      event={event}
      member={editedMember}
      answer={editedMember.answer}
      onClose={() => setEditedUserId(null)}
    >
      {editedMember.answer && <AnswerNoteButton event={event} member={editedMember} />}
    </MemberAnswerSheet>
  );

  return (
    <>
      <Divider />
      {canEdit && (
        <AppText variant="caption" color="secondary">
          {t('schedule.roster.editHint')}
        </AppText>
      )}
      {members.slice(0, PREVIEW_ROW_COUNT).map(renderMember)}
      {members.length > PREVIEW_ROW_COUNT && (
        <Button
          small
          variant="text"
          label={t('schedule.roster.showAll', { total: members.length })}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen ? (
        <Sheet title={t('schedule.roster.title')} onClose={() => setIsListOpen(false)}>
          <WindowedList
            {...scrollProps}
            data={members}
            keyExtractor={({ userId }) => userId}
            renderItem={({ item }) => renderMember(item)}
          />
          {/* iOS presents a second modal only from inside the first. */}
          {answerSheet}
        </Sheet>
      ) : (
        answerSheet
      )}
    </>
  );
};

export default Roster;
