import { isPaid } from '@takkyu/core/fees/payments.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import BulkPaymentSheet from './BulkPaymentSheet';
import SplitSheet from './SplitSheet';
import WaiverSheet from './WaiverSheet';

/** The actions on many lines at once, and the heading of the lines. */
const CollectionActions = ({ expense }) => {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const scope = expense.eventId ? 'event' : 'standalone';
  const bulkTitle = t(`collection.bulk.titles.${scope}`);
  const waiverTitle = t(`collection.waive.titles.${scope}`);
  const sheetProps = { expense, onClose: () => setOpenSheet(null) };

  // Buttons are disabled rather than hidden, so that the last mark does not move the list.
  return (
    <Column gap="xs">
      <Row wrap>
        <Button
          small
          variant="secondary"
          icon="account-check"
          label={waiverTitle}
          disabled={expense.payments.every(isPaid)}
          onPress={() => setOpenSheet('waiver')}
          style={styles.button}
        />
        <Button
          small
          variant="secondary"
          icon="check-all"
          label={bulkTitle}
          disabled={!expense.unpaid}
          onPress={() => setOpenSheet('bulk')}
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
          onPress={() => setOpenSheet('split')}
        />
      </Row>
      {openSheet === 'waiver' && <WaiverSheet title={waiverTitle} {...sheetProps} />}
      {openSheet === 'bulk' && <BulkPaymentSheet title={bulkTitle} {...sheetProps} />}
      {openSheet === 'split' && <SplitSheet {...sheetProps} />}
    </Column>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default CollectionActions;
