import { planReminders } from '@takkyu/core/notifications/reminders.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useAccount, useDevice, useOutboxItems } from '../../../services/context';
import { listOwnPendingAnswers } from '../answerSync';
import { selectIsNoticeShown, unpaidReminderScheduled } from '../notificationsSlice';
import { useReminders } from '../queries';
import { buildNotification } from './buildNotification';

/** Keeps the device's scheduled reminders equal to the plan. */
export const useReminderSchedule = (settings) => {
  const { language } = useTranslation().i18n;
  const { pushGateway } = useDevice();
  const { userId } = useAccount();
  const store = useStore();
  const { data: source } = useReminders();
  const answerItems = useOutboxItems('answer');
  const scheduledJson = useRef(null);

  useEffect(() => {
    if (!source) return;
    const now = Date.now();
    const pendingAnswers = Object.fromEntries(
      listOwnPendingAnswers(answerItems, userId).map(({ payload }) => [
        payload.eventId,
        payload.answer,
      ]),
    );
    const reminders = planReminders(source, settings, pendingAnswers).filter(
      ({ key, at }) => at > now && !selectIsNoticeShown(store.getState(), key, now),
    );
    const notifications = reminders.map((reminder) => buildNotification(reminder, language));

    // Scheduling makes a native call for each trigger, so an unchanged plan is skipped.
    const json = JSON.stringify(notifications);
    if (json === scheduledJson.current) return;
    scheduledJson.current = json;
    const reminder = reminders.find(({ kind }) => kind === 'unpaidFees');
    store.dispatch(unpaidReminderScheduled({ reminder, now }));
    pushGateway.scheduleNotifications(notifications);
  }, [answerItems, language, pushGateway, settings, source, store, userId]);
};
