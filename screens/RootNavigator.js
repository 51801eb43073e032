import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import SheetHost from '../components/ui/SheetHost';
import useSettingsWriteWarning from '../components/useSettingsWriteWarning';
import { useTheme } from '../context/ThemeProvider';
import useCalendarSync from '../hooks/useCalendarSync';
import useClockTicker from '../hooks/useClockTicker';
import { useHasPermission, useLacksPermission } from '../hooks/usePermission';
import EditorScreen from './main/EditorScreen';
import MainTabs from './main/MainTabs';
import SearchScreen from './main/SearchScreen';
import TimeZoneScreen from './main/TimeZoneScreen';
import PermissionScreen from './setup/PermissionScreen';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <SheetHost>{children}</SheetHost>,
  groups: {
    Main: {
      if: useHasPermission,
      screens: {
        Tabs: MainTabs,
        Editor: { screen: EditorScreen, options: { presentation: 'modal' } },
        Search: SearchScreen,
        TimeZone: TimeZoneScreen,
      },
    },
    Setup: {
      if: useLacksPermission,
      screens: { Permission: PermissionScreen },
    },
  },
});

const Navigation = createStaticNavigation(RootStack);

export default function RootNavigator() {
  const { colors, isDark } = useTheme();
  useClockTicker();
  useCalendarSync();
  useSettingsWriteWarning();

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onBackground,
      border: colors.border,
      notification: colors.error,
    },
  };

  return <Navigation theme={navigationTheme} />;
}
