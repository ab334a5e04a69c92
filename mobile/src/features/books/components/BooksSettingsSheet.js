import { booksSettingsFormSchema } from '@takkyu/core/books/schemas.js';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import SelectInput from '../../../components/form/SelectInput';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFormat } from '../../../i18n/useFormat';
import AmountInput from '../../fees/components/AmountInput';
import { useUpdateBooksSettings } from '../queries';

// Only the month's name is shown, so any year serves.
const MONTH_STARTS = Array.from({ length: 12 }, (_, index) => getMonthStart('2000-01-01', index));

const BooksSettingsSheet = ({ teamId, settings, onClose }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const updateSettings = useUpdateBooksSettings();
  const form = useAppForm({
    schema: booksSettingsFormSchema,
    defaultValues: { ...settings, openingBalance: String(settings.openingBalance ?? '') },
    onSubmit: (input) => updateSettings.mutateAsync({ ...input, teamId }),
    onSuccess: onClose,
  });
  const monthOptions = MONTH_STARTS.map((day, index) => ({
    value: index + 1,
    label: formatDay(day, 'month'),
  }));

  return (
    <FormSheet form={form} title={t('books.settings.title')} onClose={onClose}>
      <Field
        form={form}
        name="openingBalance"
        as={AmountInput}
        label={t('books.settings.openingBalance')}
        hint={t('books.settings.openingBalanceHint')}
      />
      <Field
        form={form}
        name="fiscalStartMonth"
        as={SelectInput}
        label={t('books.settings.fiscalStartMonth')}
        options={monthOptions}
      />
    </FormSheet>
  );
};

export default BooksSettingsSheet;
