import { addDays } from '@takkyu/core/common/dates.js';
import {
  createAnnouncement,
  markAnnouncementRead,
} from '../../../server/src/features/announcements/service.js';
import { listMembersBefore, MAIN_TEAM } from './teams.js';

const ANNOUNCEMENTS = [
  {
    dayOffset: -8,
    text: '練習球を新しくしました。割れた球は倉庫の青い箱に入れてください。',
    unreadLogins: ['tanaka'],
  },
  {
    dayOffset: -1,
    text: '駒場体育館の駐車場は工事のため、しばらく使えません。\n自転車かバスでお越しください。',
    unreadLogins: ['member', 'tanaka', 'sasaki', 'miller'],
  },
];

export const planAnnouncements = ({ context, timeline, userIds, teams }) => {
  for (const { dayOffset, text, unreadLogins } of ANNOUNCEMENTS) {
    const day = addDays(timeline.today, dayOffset);
    const readerLogins = listMembersBefore(timeline, MAIN_TEAM, day).filter(
      (login) => !unreadLogins.includes(login),
    );
    let announcement;
    timeline.addAction(day, '09:30', async () => {
      announcement = await createAnnouncement(
        context,
        userIds[MAIN_TEAM.admin],
        teams[MAIN_TEAM.key].id,
        { text },
      );
    });
    readerLogins.forEach((login, index) =>
      timeline.addAction(day, `${10 + index}:15`, () =>
        markAnnouncementRead(context, userIds[login], announcement.id),
      ),
    );
  }
};
