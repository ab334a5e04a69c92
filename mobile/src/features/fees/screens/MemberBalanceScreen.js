import { useNavigation } from '@react-navigation/native';
import { sumAmounts } from '@takkyu/core/fees/payments.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import Footer from '../../../components/Footer';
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

const MemberBalanceScreen = ({ route }) => {
  const { teamId, userId, displayName } = route.params;
  const { t } = useTranslation();
  const { formatName, formatYen } = useFormat();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const team = useTeam(teamId).data;
  const balanceQuery = useMemberBalance(teamId, userId);
  const { settleLines, isPending } = useSettlement(teamId);
  const [method, setMethod] = useState('cash');

  const { due = [], upcoming = [] } = balanceQuery.data ?? {};
  const lines = [...due, ...upcoming];
  const dueIds = new Set(due.map(({ expenseId }) => expenseId));
  const { isSelected, setSelected } = useSelection((expenseId) => dueIds.has(expenseId));
  const selectedLines = lines.filter(({ expenseId }) => isSelected(expenseId));
  const settlesAllDue = due.length > 0 && due.every(({ expenseId }) => isSelected(expenseId));
  const amount = formatYen(sumAmounts(selectedLines));

  const handleSettle = async () => {
    try {
      await settleLines(selectedLines, method);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showError(error);
    }
  };

  const renderLine = (line, textProps) => (
    <LineCheckbox
      {...textProps}
      amount={line.amount}
      checked={isSelected(line.expenseId)}
      onChange={(checked) => setSelected([line.expenseId], checked)}
    />
  );

  const footer = lines.length > 0 && (
    <Footer offlineMessage={t('common.offlineForm')}>
      <MethodInput hideLabel value={method} onChange={setMethod} />
      <Button
        label={
          settlesAllDue
            ? t('collection.settle.all', { amount })
            : t('collection.settle.selected', { amount })
        }
        disabled={selectedLines.length === 0}
        busy={isPending}
        onPress={handleSettle}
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
