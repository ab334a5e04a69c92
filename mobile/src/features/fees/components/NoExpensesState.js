import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';

const NoExpensesState = ({ hasPeriod, canCreate, onClearPeriod, onCreate }) => {
  const { t } = useTranslation();
  const createButton = canCreate && (
    <Button icon="plus" label={t('fees.editor.create')} onPress={onCreate} />
  );

  if (hasPeriod) {
    return (
      <EmptyState
        icon="calendar-search"
        title={t('fees.empty.periodTitle')}
        message={t('fees.empty.periodMessage')}
      >
        {createButton}
        <Button
          variant="secondary"
          label={t('fees.empty.showAllPeriods')}
          onPress={onClearPeriod}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="wallet"
      title={t('fees.empty.title')}
      message={canCreate ? t('fees.empty.team') : t('fees.empty.own')}
    >
      {createButton}
    </EmptyState>
  );
};

export default NoExpensesState;
