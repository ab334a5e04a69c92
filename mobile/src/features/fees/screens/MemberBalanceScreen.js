import { sumAmounts } from '@takkyu/core/fees/payments.js';
import { settlementSchema } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ErrorText from '../../../components/ErrorText';
import { useFeedback } from '../../../components/FeedbackProvider';
import Footer from '../../../components/Footer';
import Field from '../../../components/form/Field';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import { useFormat } from '../../../i18n/useFormat';
import { useTeam } from '../../teams/queries';
import { useMemberBalance } from '../balanceQueries';
import LineCheckbox from '../components/LineCheckbox';
import MethodInput from '../components/MethodInput';
import UnpaidLineList from '../components/UnpaidLineList';
import { useSelection } from '../useSelection';
import { useSettlement } from '../useSettlement';

const MemberBalanceScreen = ({ navigation, route }) => {
  const { teamId, userId, displayName } = route.params;
  const { t } = useTranslation();
  const { formatName, formatYen } = useFormat();
  const { showError, showToast } = useFeedback();
  const team = useTeam(teamId).data;
  const balanceQuery = useMemberBalance(teamId, userId);
  const settleLines = useSettlement(teamId);

  const { due = [], upcoming = [] } = balanceQuery.data ?? {};
  const lines = [...due, ...upcoming];
  const dueIds = new Set(due.map(({ expenseId }) => expenseId));
  const { isSelected, setSelected } = useSelection((expenseId) => dueIds.has(expenseId));
  const selectedLines = lines.filter(({ expenseId }) => isSelected(expenseId));
  const settlesAllDue = due.length > 0 && due.every(({ expenseId }) => isSelected(expenseId));
  const amount = formatYen(sumAmounts(selectedLines));

  const submitSettlement = async (settlement) => {
    const { message, undo } = await settleLines(settlement);
    const undoAction = { label: t('collection.undo'), onPress: () => undo().catch(showError) };
    showToast(message, undo && undoAction);
  };

  const form = useAppForm({
    schema: settlementSchema,
    defaultValues: { method: 'cash' },
    toInput: ({ method }) => ({ lines: selectedLines, method }),
    onSubmit: submitSettlement,
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const renderLine = (line, rowProps) => (
    <LineCheckbox
      {...rowProps}
      checked={isSelected(line.expenseId)}
      onChange={(checked) => setSelected([line.expenseId], checked)}
    />
  );

  const footer = lines.length > 0 && (
    <Footer offlineMessage={t('common.offlineForm')}>
      <Field form={form} name="method" as={MethodInput} hideLabel />
      <ErrorText message={form.errorMessage} scaling="compact" />
      <Button
        label={
          settlesAllDue
            ? t('collection.settle.all', { amount })
            : t('collection.settle.selected', { amount })
        }
        disabled={selectedLines.length === 0}
        busy={form.formState.isSubmitting}
        onPress={form.submitForm}
      />
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <Header title={formatName(displayName)} subtitle={team?.name} />
      <UnpaidLineList balanceQuery={balanceQuery} renderLine={renderLine} />
    </Screen>
  );
};

export default MemberBalanceScreen;
