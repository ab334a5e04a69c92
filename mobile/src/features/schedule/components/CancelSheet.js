import { cancellationSchema } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { useAppForm } from '../../../components/form/useAppForm';
import ToggleRow from '../../../components/ToggleRow';
import { useFormat } from '../../../i18n/useFormat';
import { useMembers } from '../../teams/queries';
import { useCancelEvent } from '../queries';
import EventTimeText from './EventTimeText';

const CancelSheet = ({ event, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync } = useCancelEvent();
  const { formatYen } = useFormat();
  const { paidCount, collected } = event.expense ?? {};
  const namesWithoutAccount = (useMembers(event.teamId).data ?? [])
    .filter(({ hasAccount }) => !hasAccount)
    .map(({ displayName }) => displayName);
  const form = useAppForm({
    schema: cancellationSchema,
    defaultValues: { reason: '', waiveFees: event.unpaid },
    onSubmit: (cancellation) => mutateAsync({ ...cancellation, id: event.id }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('schedule.cancellation.title')}
      submitLabel={t('schedule.cancellation.confirm')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Column>
        <AppText variant="strong" numberOfLines={2}>
          {event.title}
        </AppText>
        <EventTimeText event={event} withDay variant="strong" />
      </Column>
      {paidCount > 0 && (
        <AppText variant="detail">
          {t('collection.cancellation.paid', { count: paidCount, amount: formatYen(collected) })}
        </AppText>
      )}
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
      {namesWithoutAccount.length > 0 && (
        <AppText variant="detail">
          {t('collection.cancellation.withoutAccount', {
            names: namesWithoutAccount.join(t('common.listSeparator')),
          })}
        </AppText>
      )}
      <AppText variant="detail" color="secondary">
        {t('schedule.cancellation.message')}
      </AppText>
    </FormSheet>
  );
};

export default CancelSheet;
