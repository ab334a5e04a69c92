import { cancellationSchema } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import ToggleRow from '../../../components/ToggleRow';
import { useCancelEvent } from '../queries';
import { useScheduleLabels } from '../useScheduleLabels';

const CancelSheet = ({ event, onClose }) => {
  const { t } = useTranslation();
  const { formatEventTime } = useScheduleLabels();
  const { mutateAsync } = useCancelEvent();
  const form = useAppForm({
    schema: cancellationSchema,
    defaultValues: { reason: '', waiveFees: event.unpaid },
    onSubmit: (cancellation) => mutateAsync({ ...cancellation, id: event.id }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('schedule.cancellation.title', { title: event.title })}
      submitLabel={t('schedule.cancellation.confirm')}
      submitVariant="danger"
      onClose={onClose}
    >
      <AppText variant="strong">{formatEventTime(event, { withDay: true })}</AppText>
      <AppText color="secondary">{t('schedule.cancellation.message')}</AppText>
      <Field form={form} name="reason" label={t('schedule.cancellation.reason')} />
      {event.unpaid && (
        <Field
          form={form}
          name="waiveFees"
          as={ToggleRow}
          label={t('schedule.cancellation.waive')}
          hint={t('schedule.cancellation.waiveHint')}
        />
      )}
    </FormSheet>
  );
};

export default CancelSheet;
