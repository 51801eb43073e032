import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';

import TabBar from '../../components/ui/TabBar';
import SettingsScreen from './SettingsScreen';
import TimelineScreen from './TimelineScreen';

const TAB_ICONS = { Timeline: CalendarDays, Settings };

const MainTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} icons={TAB_ICONS} />,
  screenOptions: { headerShown: false },
  screens: { Timeline: TimelineScreen, Settings: SettingsScreen },
});

export default MainTabs;
