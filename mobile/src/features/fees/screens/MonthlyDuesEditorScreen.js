import { getDueDay, LAST_DUE_DAY } from '@takkyu/core/fees/monthlyDues.js';
import { DUES_STARTS, monthlyDuesFormSchema } from '@takkyu/core/fees/schemas.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import DeleteButton from '../../../components/form/DeleteButton';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import SegmentedInput from '../../../components/form/SegmentedInput';
import SelectInput from '../../../components/form/SelectInput';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import { useNewId } from '../../../utils/ids';
import { useTeam } from '../../teams/queries';
import AmountInput from '../components/AmountInput';
import {
  useCreateMonthlyDues,
  useStopMonthlyDues,
  useUpdateMonthlyDues,
} from '../monthlyDuesQueries';

// The end of the month is the usual choice, so it comes first.
const DUE_DAYS = [
  LAST_DUE_DAY,
  ...Array.from({ length: LAST_DUE_DAY - 1 }, (_, index) => index + 1),
];

/** `route.params` is `{teamId, dues}` to edit, or `{teamId, draft?}` with New fee's values. */
const MonthlyDuesEditorScreen = ({ navigation, route }) => {
  const { teamId, dues, draft } = route.params;
  const { t } = useTranslation();
  const newId = useNewId();
  const team = useTeam(teamId).data;
  const createMutation = useCreateMonthlyDues();
  const updateMutation = useUpdateMonthlyDues();
  const stopMutation = useStopMonthlyDues();
  const saveMutation = dues ? updateMutation : createMutation;

  const form = useAppForm({
    schema: monthlyDuesFormSchema,
    defaultValues: dues
      ? { ...dues, amount: String(dues.amount) }
      : {
          id: newId,
          label: t('collection.dues.defaultLabel'),
          amount: '',
          dueDay: LAST_DUE_DAY,
          start: 'thisMonth',
        },
    onSubmit: (input) => saveMutation.mutateAsync({ ...input, teamId }),
    onSuccess: () => navigation.popTo('MonthlyDues', { teamId }),
  });

  // Unlike default values, these make the form dirty, so the leave guard protects them.
  const { setValue } = form;
  useEffect(() => {
    if (!draft) return;
    if (draft.label) setValue('label', draft.label, { shouldDirty: true });
    setValue('amount', draft.amount, { shouldDirty: true });
    setValue('dueDay', getDueDay(draft.dueDate), { shouldDirty: true });
  }, [draft, setValue]);

  const dueDayOptions = DUE_DAYS.map((day) => ({
    value: day,
    label:
      day === LAST_DUE_DAY
        ? t('collection.dues.monthEnd')
        : t('collection.dues.dayOfMonth', { day }),
  }));
  const title = dues ? t('collection.dues.title') : t('collection.dues.create');

  return (
    <FormScreen form={form} header={<Header title={title} subtitle={team?.name} />}>
      <Field
        form={form}
        name="label"
        label={t('fees.label')}
        hint={t('collection.dues.labelHint')}
      />
      <Field
        form={form}
        name="amount"
        as={AmountInput}
        hint={dues ? t('collection.dues.editHint') : t('fees.editor.amountHint')}
      />
      <Field
        form={form}
        name="dueDay"
        as={SelectInput}
        label={t('fees.dueDate')}
        options={dueDayOptions}
      />
      {dues ? (
        <DeleteButton
          form={form}
          icon="stop-circle-outline"
          label={t('collection.dues.stop')}
          dialog={{
            title: t('collection.dues.stopTitle', { label: dues.label }),
            message: t('collection.dues.stopMessage'),
            confirmLabel: t('collection.dues.stop'),
          }}
          onDelete={() => stopMutation.mutateAsync(dues)}
          onDeleted={() => navigation.goBack()}
        />
      ) : (
        <Field
          form={form}
          name="start"
          as={SegmentedInput}
          label={t('collection.dues.start')}
          options={DUES_STARTS}
          getLabel={(start) => t(`collection.dues.starts.${start}`)}
        />
      )}
    </FormScreen>
  );
};

export default MonthlyDuesEditorScreen;
