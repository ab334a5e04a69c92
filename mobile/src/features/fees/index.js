import { startFeesCache } from './offlineCache';
import BalancesScreen from './screens/BalancesScreen';
import ExpenseDetailScreen from './screens/ExpenseDetailScreen';
import ExpenseEditorScreen from './screens/ExpenseEditorScreen';
import FeesScreen from './screens/FeesScreen';
import MemberBalanceScreen from './screens/MemberBalanceScreen';
import MonthlyDuesEditorScreen from './screens/MonthlyDuesEditorScreen';
import MonthlyDuesScreen from './screens/MonthlyDuesScreen';
import OwnBalanceScreen from './screens/OwnBalanceScreen';

export const fees = {
  tab: { name: 'Fees', component: FeesScreen, labelKey: 'fees.title', icon: 'wallet' },
  screens: {
    ExpenseDetail: ExpenseDetailScreen,
    ExpenseEditor: ExpenseEditorScreen,
    Balances: BalancesScreen,
    MemberBalance: MemberBalanceScreen,
    OwnBalance: OwnBalanceScreen,
    MonthlyDues: MonthlyDuesScreen,
    MonthlyDuesEditor: MonthlyDuesEditorScreen,
  },
  startService: startFeesCache,
};
