import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { tabs } from '../features';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} tabs={tabs} />;

const TabsNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    {tabs.map(({ name, component }) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
);

export default TabsNavigator;
