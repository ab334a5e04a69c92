import { isPaid, isUnpaid, isWaived } from '@takkyu/core/fees/payments.js';
import { waiverChangesSchema } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import { getActionTitleKeys } from '../actionTitles';
import { useChangeWaivers } from '../queries';
import LineSelectionSheet from './LineSelectionSheet';

const listUserIds = (payments) => payments.map(({ userId }) => userId);

const toWaiverChanges = (selected, unselected) => ({
  waivedUserIds: listUserIds(unselected.filter(isUnpaid)),
  restoredUserIds: listUserIds(selected.filter(isWaived)),
});

/** Waives the lines left unticked. Without an event, those who are charged now start ticked. */
const WaiverSheet = ({ expense, trackChange, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: changeWaivers } = useChangeWaivers();
  const { id, eventId, attendeeIds, payments } = expense;
  const unpaidIds = listUserIds(payments.filter(isUnpaid));
  // An attendee who was waived on purpose, such as a coach, stays unticked.
  const defaultIds = new Set(
    eventId ? unpaidIds.filter((userId) => attendeeIds.includes(userId)) : unpaidIds,
  );

  const saveWaivers = async ({ waivedUserIds, restoredUserIds }) => {
    await changeWaivers({ id, waivedUserIds, restoredUserIds });
    const inverse = { id, waivedUserIds: restoredUserIds, restoredUserIds: waivedUserIds };
    return { message: t('collection.waive.done'), undo: () => changeWaivers(inverse) };
  };

  return (
    <LineSelectionSheet
      title={t(getActionTitleKeys(expense).waive)}
      hint={t('collection.waive.hint')}
      payments={payments.filter((payment) => !isPaid(payment))}
      isSelectedByDefault={(userId) => defaultIds.has(userId)}
      allowsEmpty
      getSubmitLabel={(selected, unselected) =>
        t('collection.waive.submit', {
          chargedCount: selected.length,
          waivedCount: unselected.length,
        })
      }
      schema={waiverChangesSchema}
      toInput={toWaiverChanges}
      onSubmit={(changes) => trackChange(() => saveWaivers(changes))}
      onClose={onClose}
    />
  );
};

export default WaiverSheet;
