import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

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

/**
 * iOS gets its own presentation, with its swipe to dismiss. Elsewhere a transparent one keeps the
 * screen below laid out, so that its FlashList keeps its measurements and its scroll position.
 */
function createOverlayOptions(iosPresentation, animation) {
  return Platform.OS === 'ios'
    ? { presentation: iosPresentation }
    : { presentation: 'transparentModal', animation };
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <SheetHost>{children}</SheetHost>,
  groups: {
    Main: {
      if: useHasPermission,
      screens: {
        Tabs: MainTabs,
        Editor: {
          screen: EditorScreen,
          options: createOverlayOptions('modal', 'slide_from_bottom'),
        },
        Search: { screen: SearchScreen, options: createOverlayOptions('card', 'fade') },
        TimeZone: {
          screen: TimeZoneScreen,
          options: createOverlayOptions('card', 'slide_from_right'),
        },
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
