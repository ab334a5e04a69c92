import { canAnswer } from '@takkyu/core/schedule/attendance.js';
import { canRemoveVisitor } from '@takkyu/core/schedule/visitors.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import { useFeedback } from '../../../components/FeedbackProvider';
import IconButton from '../../../components/IconButton';
import PersonRow from '../../../components/PersonRow';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { useClock } from '../../../utils/useClock';
import { useRemoveVisitor } from '../queries';
import VisitorSheet from './VisitorSheet';

const VisitorRow = ({ event, visitor }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { confirmAction, showError } = useFeedback();
  const { mutate, isPending } = useRemoveVisitor();
  const name = useFormat().formatName(visitor.displayName);

  const removeVisitor = async () => {
    const isConfirmed = await confirmAction({
      title: t('schedule.visitors.removeTitle', { name }),
      message: t('schedule.visitors.removeMessage'),
      confirmLabel: t('schedule.visitors.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed) mutate({ eventId: event.id, userId: visitor.userId }, { onError: showError });
  };

  return (
    <PersonRow
      person={visitor}
      trailing={
        canRemoveVisitor(event, visitor, userId) && (
          <IconButton
            icon="trash-can-outline"
            size={36}
            label={t('schedule.visitors.remove', { name })}
            disabled={isPending}
            onPress={removeVisitor}
          />
        )
      }
    />
  );
};

const Visitors = ({ event }) => {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const canAdd = useClock((now) => canAnswer(event, now));
  const hasVisitors = event.visitors.length > 0;
  return (
    <>
      {(hasVisitors || canAdd) && <Divider />}
      {hasVisitors && (
        <AppText role="heading" variant="label" color="secondary">
          {t('schedule.visitors.title')}
        </AppText>
      )}
      {event.visitors.map((visitor) => (
        <VisitorRow key={visitor.userId} event={event} visitor={visitor} />
      ))}
      {canAdd && (
        <Button
          small
          variant="text"
          icon="account-plus-outline"
          label={t('schedule.visitors.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && <VisitorSheet eventId={event.id} onClose={() => setIsAdding(false)} />}
    </>
  );
};

export default Visitors;
