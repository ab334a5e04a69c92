import { useNavigation } from '@react-navigation/native';
import { getMonthEnd } from '@takkyu/core/common/dates.js';
import { expenseFormSchema } from '@takkyu/core/fees/schemas.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import DateTimeInput from '../../../components/form/DateTimeInput';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import SelectInput from '../../../components/form/SelectInput';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import SettingsRow from '../../../components/SettingsRow';
import { useNewId } from '../../../utils/ids';
import { useToday } from '../../../utils/useClock';
import { useTeams } from '../../teams/queries';
import { toTeamOption } from '../../teams/teamOptions';
import { useCreateExpense } from '../queries';
import AmountInput from './AmountInput';
import KindInput from './KindInput';

/** Creates the expense of the event `eventId`, or a standalone expense without it. */
const NewExpenseForm = ({ teamId, eventId, eventTitle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const managedTeams = (useTeams().data ?? []).filter(({ role }) => handlesFees(role));
  const canSelectTeam = !eventId && managedTeams.length > 1;
  const subtitle = canSelectTeam ? null : (eventTitle ?? managedTeams[0]?.name);
  const defaults = eventId ? { eventId } : { kind: 'membership', dueDate: getMonthEnd(today) };
  const createExpense = useCreateExpense();

  const form = useAppForm({
    schema: expenseFormSchema,
    defaultValues: { id: useNewId(), teamId, label: '', amount: '', ...defaults },
    onSubmit: createExpense.mutateAsync,
    onSuccess: ({ id }) =>
      eventId ? navigation.goBack() : navigation.replace('ExpenseDetail', { expenseId: id }),
  });

  const openMonthlyDues = () => {
    const { teamId: selectedTeamId, ...draft } = form.getValues();
    form.markFinished();
    if (draft.label || draft.amount) {
      navigation.replace('MonthlyDuesEditor', { teamId: selectedTeamId, draft });
    } else {
      navigation.replace('MonthlyDues', { teamId: selectedTeamId });
    }
  };

  return (
    <FormScreen form={form} header={<Header title={t('fees.editor.create')} subtitle={subtitle} />}>
      {canSelectTeam && (
        <Field
          form={form}
          name="teamId"
          as={SelectInput}
          label={t('teams.team')}
          options={managedTeams.map(toTeamOption)}
        />
      )}
      <Field
        form={form}
        name="label"
        label={t('fees.label')}
        placeholder={
          eventId ? t('fees.editor.eventLabelPlaceholder') : t('fees.editor.labelPlaceholder')
        }
      />
      <Field form={form} name="amount" as={AmountInput} hint={t('fees.editor.amountHint')} />
      {eventId ? (
        <AppText variant="detail" color="secondary">
          {t('fees.editor.followsEvent')}
        </AppText>
      ) : (
        <>
          <Field form={form} name="dueDate" as={DateTimeInput} label={t('fees.dueDate')} />
          <Field form={form} name="kind" as={KindInput} />
          <SettingsRow
            icon="calendar-sync"
            title={t('collection.dues.title')}
            subtitle={t('collection.dues.summary')}
            onPress={openMonthlyDues}
          />
        </>
      )}
    </FormScreen>
  );
};

export default NewExpenseForm;
