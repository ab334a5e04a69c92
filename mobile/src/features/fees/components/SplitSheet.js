import { ApiError } from '@takkyu/core/common/ApiError.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { splitFormSchema } from '@takkyu/core/fees/schemas.js';
import { splitPayments } from '@takkyu/core/fees/split.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFormat } from '../../../i18n/useFormat';
import { useSplitExpense } from '../queries';
import AmountInput from './AmountInput';
import FigureRow from './FigureRow';

/** The shares of `typedTotal`. Empty if it cannot be split, which a submit then explains. */
const listShares = (payments, typedTotal) => {
  try {
    const { total } = validateInput(splitFormSchema, { total: typedTotal });
    return splitPayments(payments, total).map(({ amount }) => amount);
  } catch (error) {
    if (error instanceof ApiError) return [];
    throw error;
  }
};

const SharePreview = ({ form, payments }) => {
  const { t } = useTranslation();
  const { formatRange, formatYen } = useFormat();
  const shares = listShares(payments, useWatch({ control: form.control, name: 'total' }));
  if (shares.length === 0) return null;

  const minShare = formatYen(Math.min(...shares));
  const maxShare = formatYen(Math.max(...shares));
  return (
    <FigureRow
      variant="strong"
      label={t('collection.split.share', { count: shares.length })}
      value={minShare === maxShare ? minShare : formatRange(minShare, maxShare)}
      color="accentText"
    />
  );
};

const SplitSheet = ({ expense, trackChange, onClose }) => {
  const { t } = useTranslation();
  const splitExpense = useSplitExpense();
  const saveSplit = async (total) => {
    await splitExpense.mutateAsync({ id: expense.id, total });
    return { message: t('collection.split.done') };
  };
  const form = useAppForm({
    schema: splitFormSchema,
    defaultValues: { total: '' },
    onSubmit: ({ total }) => trackChange(() => saveSplit(total)),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('collection.split.title')}
      submitLabel={t('collection.split.submit')}
      onClose={onClose}
    >
      <Field
        form={form}
        name="total"
        as={AmountInput}
        label={t('collection.split.total')}
        hint={t('collection.split.hint')}
      />
      <SharePreview form={form} payments={expense.payments} />
    </FormSheet>
  );
};

export default SplitSheet;
