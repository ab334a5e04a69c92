import { answerNoteSchema } from '@takkyu/core/schedule/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import { useAccount } from '../../../services/context';
import { useQueueAnswer } from '../answers';

const AnswerNoteSheet = ({ event, member, onClose }) => {
  const { t } = useTranslation();
  const queueAnswer = useQueueAnswer(event);
  const isOwn = useAccount().userId === member.userId;
  const form = useAppForm({
    schema: answerNoteSchema,
    defaultValues: { note: member.note },
    onSubmit: ({ note }) => queueAnswer(member.answer, isOwn ? undefined : member, note),
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title={t('schedule.answerNote.title')} onClose={onClose}>
      <Field
        form={form}
        name="note"
        label={t('schedule.answerNote.label')}
        hint={t('schedule.answerNote.hint')}
        placeholder={t('schedule.answerNote.example')}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
};

/** Shows and edits the note of `member`, a roster entry that has an answer. */
const AnswerNoteButton = ({ event, member, style }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="text"
        icon="comment-edit-outline"
        label={
          member.note
            ? t('schedule.answerNote.edit', { note: member.note })
            : t('schedule.answerNote.add')
        }
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && <AnswerNoteSheet event={event} member={member} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default AnswerNoteButton;
