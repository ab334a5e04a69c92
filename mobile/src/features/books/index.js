import { startBooksCache } from './offlineCache';
import BooksScreen from './screens/BooksScreen';
import EntryEditorScreen from './screens/EntryEditorScreen';

export const books = {
  screens: { Books: BooksScreen, EntryEditor: EntryEditorScreen },
  startService: startBooksCache,
};
