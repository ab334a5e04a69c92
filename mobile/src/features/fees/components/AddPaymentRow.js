import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useAddPayment } from '../queries';
import PayerRow from './PayerRow';

/** A visitor, or a member who joined after the expense was created. Neither has a line yet. */
const AddPaymentRow = ({ expenseId, member }) => {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const addPayment = useAddPayment();
  return (
    <PayerRow
      person={member}
      muted
      control={
        <Button
          small
          variant="secondary"
          icon="plus"
          label={t('fees.payment.add')}
          aria-label={t('fees.payment.addFor', { name: member.displayName })}
          busy={addPayment.isPending}
          onPress={() =>
            addPayment.mutateAsync({ expenseId, userId: member.userId }).catch(showError)
          }
        />
      }
    >
      <AppText variant="caption" color="secondary">
        {member.isVisitor ? t('fees.payment.visitorNotIncluded') : t('fees.payment.notIncluded')}
      </AppText>
    </PayerRow>
  );
};

export default AddPaymentRow;
