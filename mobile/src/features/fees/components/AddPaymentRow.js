import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import PersonRow from '../../../components/PersonRow';
import { useAddPayment } from '../queries';

/** A visitor, or a member who joined after the expense was created. Neither has a line yet. */
const AddPaymentRow = ({ expenseId, member }) => {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const addPayment = useAddPayment();
  return (
    <PersonRow
      person={member}
      subtitle={
        member.isVisitor ? t('fees.payment.visitorNotIncluded') : t('fees.payment.notIncluded')
      }
      trailing={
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
    />
  );
};

export default AddPaymentRow;
