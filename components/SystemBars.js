import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesProvider';
import { useTheme } from '../context/ThemeProvider';

/** Applies the theme to the status bar, Android's navigation bar and the native window. */
export default function SystemBars() {
  const { system } = useServices();
  const { colors, isDark } = useTheme();
  const contentStyle = isDark ? 'light' : 'dark';

  useEffect(() => {
    system.setWindowColor(colors.background);
  }, [system, colors.background]);

  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
