import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

/** A stack of `screens` by route name. The first one is the initial route. */
const ScreenStack = ({ screens }) => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default ScreenStack;
