import { isWaived, sumAmounts } from '@takkyu/core/fees/payments.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Divider from '../../../components/Divider';
import ErrorText from '../../../components/ErrorText';
import GuardedSheet from '../../../components/form/GuardedSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import SheetFooter from '../../../components/SheetFooter';
import WindowedList from '../../../components/WindowedList';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import { useSelection } from '../useSelection';
import LineCheckbox from './LineCheckbox';

/**
 * A checklist of `payments`. `toInput(selected, unselected)` builds the input of `schema`, which
 * `onSubmit` receives as in `useAppForm`. `children` go above the submit button.
 */
const LineSelectionSheet = ({
  title,
  hint,
  payments,
  isSelectedByDefault,
  allowsEmpty,
  getSubmitLabel,
  schema,
  toInput,
  onSubmit,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { isSelected, setSelected } = useSelection(isSelectedByDefault);
  const selected = payments.filter(({ userId }) => isSelected(userId));
  const unselected = payments.filter(({ userId }) => !isSelected(userId));
  const userIds = payments.map(({ userId }) => userId);
  const isDirty = userIds.some((userId) => isSelected(userId) !== isSelectedByDefault(userId));
  const form = useAppForm({
    schema,
    toInput: () => toInput(selected, unselected),
    onSubmit,
    onSuccess: onClose,
  });

  const renderRow = ({ item }) => (
    <LineCheckbox
      title={formatName(item.displayName)}
      details={[isWaived(item) && t('fees.statuses.waived')]}
      amount={item.amount}
      checked={isSelected(item.userId)}
      onChange={(checked) => setSelected([item.userId], checked)}
    />
  );

  return (
    <GuardedSheet title={title} isDirty={isDirty} onClose={onClose}>
      <WindowedList
        data={payments}
        keyExtractor={({ userId }) => userId}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column>
            <AppText variant="detail" color="secondary">
              {hint}
            </AppText>
            <LineCheckbox
              title={t('collection.everyone')}
              amount={sumAmounts(payments)}
              checked={unselected.length === 0}
              onChange={(checked) => setSelected(userIds, checked)}
            />
            <Divider />
          </Column>
        }
      />
      <SheetFooter>
        {children}
        <ErrorText message={form.errorMessage} scaling="compact" />
        <Button
          label={getSubmitLabel(selected, unselected)}
          disabled={selected.length === 0 && !allowsEmpty}
          busy={form.formState.isSubmitting}
          onPress={form.submitForm}
        />
      </SheetFooter>
    </GuardedSheet>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});

export default LineSelectionSheet;
