import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Observers } from '../observers/Observers';
import { FaresScreen } from '../screens/fares/FaresScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { QueuesScreen } from '../screens/queues/QueuesScreen';
import { TrainsScreen } from '../screens/trains/TrainsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Fares" component={FaresScreen} />
        <Tab.Screen name="Queues" component={QueuesScreen} />
        <Tab.Screen name="Trains" component={TrainsScreen} />
        <Tab.Screen name="Feed" component={FeedScreen} />
        <Tab.Screen name="Me" component={MeScreen} />
      </Tab.Navigator>
      <Observers />
    </>
  );
}
