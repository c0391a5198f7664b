import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { listFeatureEntries } from './features';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {listFeatureEntries('tabs').map(([name, component]) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
      {listFeatureEntries('observers').map(([name, Observer]) => (
        <Observer key={name} />
      ))}
    </>
  );
}
