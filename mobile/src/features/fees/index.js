import { startFeesCache } from './offlineCache';
import ExpenseDetailScreen from './screens/ExpenseDetailScreen';
import ExpenseEditorScreen from './screens/ExpenseEditorScreen';
import FeesScreen from './screens/FeesScreen';

export const fees = {
  tab: { name: 'Fees', component: FeesScreen, labelKey: 'fees.title', icon: 'wallet' },
  screens: { ExpenseDetail: ExpenseDetailScreen, ExpenseEditor: ExpenseEditorScreen },
  startService: startFeesCache,
};
