import { entryFormSchema } from '@takkyu/core/books/schemas.js';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../components/FeedbackProvider';
import DateTimeInput from '../../../components/form/DateTimeInput';
import DeleteButton from '../../../components/form/DeleteButton';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import { useConfirmedOverwrite } from '../../../components/form/useConfirmedOverwrite';
import Header from '../../../components/Header';
import { useFormat } from '../../../i18n/useFormat';
import { useNewId } from '../../../utils/ids';
import { useToday } from '../../../utils/useClock';
import AmountInput from '../../fees/components/AmountInput';
import { useTeam } from '../../teams/queries';
import EntryKindInput from '../components/EntryKindInput';
import { useCreateEntry, useDeleteEntry, useUpdateEntry } from '../queries';

/** `route.params` is `{teamId}` to create, with `entry` to edit. */
const EntryEditorScreen = ({ navigation, route }) => {
  const { teamId, entry } = route.params;
  const { t } = useTranslation();
  const { formatDay, formatYen } = useFormat();
  const { showToast } = useFeedback();
  const saveOrOverwrite = useConfirmedOverwrite();
  const newId = useNewId();
  const today = useToday();
  const team = useTeam(teamId).data;
  const createMutation = useCreateEntry();
  const updateMutation = useUpdateEntry();
  const deleteMutation = useDeleteEntry();

  const updateEntry = (input) =>
    saveOrOverwrite({
      updatedAt: entry.updatedAt,
      sendRequest: (updatedAt) => updateMutation.mutateAsync({ ...input, updatedAt }),
      loadConflict: () => ({
        title: t('books.entry.conflictTitle'),
        message: t('books.entry.conflictMessage'),
        confirmLabel: t('fees.conflict.confirm'),
      }),
    });
  const saveEntry = entry ? updateEntry : createMutation.mutateAsync;

  // The entry may be outside the period that Books shows, so the list alone cannot confirm it.
  const closeWithToast = (_result, { date, amount }) => {
    showToast(t('books.entry.saved', { amount: formatYen(amount), day: formatDay(date) }));
    navigation.goBack();
  };

  const form = useAppForm({
    schema: entryFormSchema,
    defaultValues: entry
      ? { ...entry, amount: String(entry.amount) }
      : { id: newId, date: today, kind: 'gymHire', label: '', amount: '' },
    onSubmit: (input) => saveEntry({ ...input, teamId }),
    onSuccess: closeWithToast,
  });
  const title = entry ? t('books.entry.edit') : t('books.entry.create');

  return (
    <FormScreen form={form} header={<Header title={title} subtitle={team?.name} />}>
      <Field form={form} name="kind" as={EntryKindInput} />
      <Field form={form} name="amount" as={AmountInput} />
      <Field form={form} name="date" as={DateTimeInput} label={t('books.entry.date')} />
      <Field form={form} name="label" label={t('books.entry.label')} />
      {entry && (
        <DeleteButton
          form={form}
          label={t('books.entry.delete')}
          dialog={{
            title: t('books.entry.deleteTitle'),
            message: t('books.entry.deleteMessage'),
            confirmLabel: t('common.delete'),
          }}
          onDelete={() => deleteMutation.mutateAsync({ teamId, id: entry.id })}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </FormScreen>
  );
};

export default EntryEditorScreen;
