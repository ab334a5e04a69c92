import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useAddPayment } from '../queries';
import PayerRow from './PayerRow';

/** A visitor, or a member who joined after the expense was created. Neither has a line yet. */
const AddPaymentRow = ({ expenseId, member, isAttendee, trackChange }) => {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const addPayment = useAddPayment();
  const name = member.displayName;

  const saveLine = async () => {
    await addPayment.mutateAsync({ expenseId, userId: member.userId });
    return { message: t('fees.payment.added', { name }) };
  };

  const getCaption = () => {
    if (member.isVisitor) return t('fees.payment.visitorNotIncluded');
    return isAttendee ? t('fees.payment.attendeeNotIncluded') : t('fees.payment.notIncluded');
  };

  return (
    <PayerRow
      person={member}
      muted={!isAttendee}
      control={
        <Button
          small
          variant="secondary"
          icon="plus"
          label={t('fees.payment.add')}
          aria-label={t('fees.payment.addFor', { name })}
          busy={addPayment.isPending}
          onPress={() => trackChange(saveLine).catch(showError)}
        />
      }
    >
      <AppText variant="caption" color={isAttendee ? 'bad' : 'secondary'}>
        {getCaption()}
      </AppText>
    </PayerRow>
  );
};

export default AddPaymentRow;
