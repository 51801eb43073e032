import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Appearance } from 'react-native';

import { useServices } from '../context/ServicesProvider';
import { updateClock } from '../store/clockStore';
import { loadSettings } from '../store/settingsStore';
import { createDefaultSettings } from '../util/settings/settingsFormat';
import { usePermissionStatus } from './usePermission';

const FONT_FILES = { Figtree_500Medium, Figtree_600SemiBold, Figtree_800ExtraBold };

/** Loads the fonts, the settings, the clock and the permission. Returns true once all are ready. */
export default function useStartup() {
  const { locale, storage } = useServices();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [hasSettings, setHasSettings] = useState(false);
  const permissionStatus = usePermissionStatus();

  useEffect(() => {
    const deviceLocale = locale.getDeviceLocale();
    const defaults = createDefaultSettings({
      isDarkMode: Appearance.getColorScheme() === 'dark',
      weekStart: deviceLocale.weekStart,
    });
    updateClock(deviceLocale);
    loadSettings(storage, defaults).then(() => setHasSettings(true));
  }, [locale, storage]);

  return (hasFonts || fontError !== null) && hasSettings && permissionStatus !== undefined;
}
