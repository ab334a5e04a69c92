import { isPaid } from '@takkyu/core/fees/payments.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { getActionTitleKeys } from '../actionTitles';

/** The actions on many lines, and the lines' heading. `onSelect` receives the action's name. */
const CollectionActions = ({ expense, onSelect }) => {
  const { t } = useTranslation();
  const titleKeys = getActionTitleKeys(expense);

  // Buttons are disabled rather than hidden, so that the last mark does not move the list.
  return (
    <Column gap="xs">
      <Row wrap>
        <Button
          small
          variant="secondary"
          icon="account-check"
          label={t(titleKeys.waive)}
          disabled={expense.payments.every(isPaid)}
          onPress={() => onSelect('waive')}
          style={styles.button}
        />
        <Button
          small
          variant="secondary"
          icon="check-all"
          label={t(titleKeys.bulk)}
          disabled={!expense.unpaid}
          onPress={() => onSelect('bulk')}
          style={styles.button}
        />
      </Row>
      <Row spread>
        <SectionLabel>{t('fees.payment.teamHeading')}</SectionLabel>
        <Button
          small
          variant="text"
          icon="division"
          label={t('collection.split.title')}
          onPress={() => onSelect('split')}
        />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default CollectionActions;
