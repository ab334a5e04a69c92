import { splitFormSchema } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import { useSplitExpense } from '../queries';
import AmountInput from './AmountInput';

const SplitSheet = ({ expense, onClose }) => {
  const { t } = useTranslation();
  const splitExpense = useSplitExpense();
  const form = useAppForm({
    schema: splitFormSchema,
    defaultValues: { total: '' },
    onSubmit: ({ total }) => splitExpense.mutateAsync({ id: expense.id, total }),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('collection.split.title')}
      submitLabel={t('collection.split.submit', { total: expense.totalCount })}
      onClose={onClose}
    >
      <Field
        form={form}
        name="total"
        as={AmountInput}
        label={t('collection.split.total')}
        hint={t('collection.split.hint')}
      />
    </FormSheet>
  );
};

export default SplitSheet;
