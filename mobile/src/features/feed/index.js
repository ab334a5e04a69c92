import CalendarFeedScreen from './screens/CalendarFeedScreen';

export const feed = { screens: { CalendarFeed: CalendarFeedScreen } };
