/** Only the expense of an event has attendees to name in its actions. */
export const getActionTitleKeys = ({ eventId }) => {
  const scope = eventId ? 'event' : 'standalone';
  return { bulk: `collection.bulk.titles.${scope}`, waive: `collection.waive.titles.${scope}` };
};
