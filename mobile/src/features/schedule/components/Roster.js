import { ANSWERS } from '@takkyu/core/schedule/schemas.js';
import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import OptionSheet from '../../../components/OptionSheet';
import PersonRow from '../../../components/PersonRow';
import { useFormat } from '../../../i18n/useFormat';
import { useSubmitAnswer } from '../answers';
import AnswerBadge from './AnswerBadge';

const COLLAPSED_ROW_COUNT = 5;
const ANSWER_ORDER = ['yes', 'maybe', 'no', null];

const compareByAnswer = (a, b) => ANSWER_ORDER.indexOf(a.answer) - ANSWER_ORDER.indexOf(b.answer);

/** Each member's answer. An admin taps a row to change it. */
const Roster = ({ event, pendingUserIds }) => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const submitAnswer = useSubmitAnswer(event);
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedMember, setEditedMember] = useState(null);
  const canEdit = isAdmin(event.role);
  const members = [...event.roster].sort(compareByAnswer);

  const getSubtitle = ({ userId, answeredBy, answeredByName }) => {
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
          subtitle={getSubtitle(member)}
          trailing={<AnswerBadge answer={member.answer} />}
          onPress={canEdit ? () => setEditedMember(member) : undefined}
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
        <OptionSheet
          title={t('schedule.answerFor', { name: editedMember.displayName })}
          options={ANSWERS.map((value) => ({ value, label: t(`schedule.answers.${value}`) }))}
          value={editedMember.answer}
          onChange={(answer) => submitAnswer(answer, editedMember)}
          onClose={() => setEditedMember(null)}
        />
      )}
    </>
  );
};

export default Roster;
