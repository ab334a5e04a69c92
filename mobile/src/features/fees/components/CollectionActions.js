import { isPaid } from '@takkyu/core/fees/payments.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import Row from '../../../components/Row';
import { getActionTitleKeys } from '../actionTitles';

/** The actions on many lines. `onSelect` receives "bulk", "waive", "split" or null. */
const CollectionActions = ({ expense, onSelect }) => {
  const { t } = useTranslation();
  const { chooseAction } = useFeedback();
  const titleKeys = getActionTitleKeys(expense);

  const chooseAdjustment = async () => {
    const action = await chooseAction({
      title: t('collection.adjust.title'),
      message: t('collection.adjust.message'),
      actions: [
        { value: 'waive', label: t(titleKeys.waive) },
        { value: 'split', label: t('collection.split.title') },
      ],
    });
    onSelect(action);
  };

  // Buttons are disabled rather than hidden, so that the last mark does not move the list.
  return (
    <Row wrap>
      <Button
        small
        variant="secondary"
        icon="check-all"
        label={t(titleKeys.bulk)}
        disabled={!expense.unpaid}
        onPress={() => onSelect('bulk')}
        style={styles.button}
      />
      <Button
        small
        variant="secondary"
        label={t('collection.adjust.title')}
        disabled={expense.payments.every(isPaid)}
        onPress={chooseAdjustment}
        style={styles.button}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default CollectionActions;
