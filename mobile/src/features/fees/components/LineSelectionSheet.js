import { isWaived } from '@takkyu/core/fees/payments.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Divider from '../../../components/Divider';
import ErrorText from '../../../components/ErrorText';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import WindowedList from '../../../components/WindowedList';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import { useSelection } from '../useSelection';
import LineCheckbox from './LineCheckbox';

/**
 * A checklist of `payments`. `onSubmit(selected, unselected)` returns a promise, and the sheet
 * closes when it resolves. `children` go above the submit button.
 */
const LineSelectionSheet = ({
  title,
  hint,
  payments,
  isSelectedByDefault,
  allowsEmpty,
  getSubmitLabel,
  onSubmit,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const { formatError, formatName } = useFormat();
  const { isSelected, setSelected } = useSelection(isSelectedByDefault);
  const selected = payments.filter(({ userId }) => isSelected(userId));
  const unselected = payments.filter(({ userId }) => !isSelected(userId));
  const hasUnselected = unselected.length > 0;
  const submission = useMutation({
    mutationFn: () => onSubmit(selected, unselected),
    onSuccess: onClose,
  });

  const toggleAll = () =>
    setSelected(
      payments.map(({ userId }) => userId),
      hasUnselected,
    );

  const renderRow = ({ item }) => (
    <LineCheckbox
      title={formatName(item.displayName)}
      subtitle={isWaived(item) && t('fees.statuses.waived')}
      amount={item.amount}
      checked={isSelected(item.userId)}
      onChange={(checked) => setSelected([item.userId], checked)}
    />
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <WindowedList
        data={payments}
        keyExtractor={({ userId }) => userId}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Row>
            <Column fill>
              <AppText variant="detail" color="secondary">
                {hint}
              </AppText>
            </Column>
            <Button
              small
              variant="text"
              label={hasUnselected ? t('collection.selectAll') : t('collection.selectNone')}
              onPress={toggleAll}
            />
          </Row>
        }
      />
      <Divider />
      <Column gap="sm" style={styles.footer}>
        {children}
        <ErrorText message={submission.error && formatError(submission.error)} />
        <Button
          label={getSubmitLabel(selected, unselected)}
          disabled={selected.length === 0 && !allowsEmpty}
          busy={submission.isPending}
          onPress={() => submission.mutate()}
        />
      </Column>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  footer: { padding: spacing.lg },
});

export default LineSelectionSheet;
