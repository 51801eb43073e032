import { expo } from '../../../app.json';
import { createDefaultSettings } from '../../../util/settings/settingsFormat';
import { THEMES } from '../../../util/theme/themes';

const [, splash] = expo.plugins.find(([name]) => name === 'expo-splash-screen');

test.each([
  ['light', false, splash],
  ['dark', true, splash.dark],
])('the %s splash has the background of the first-run theme', (_, isDarkMode, options) => {
  const { theme } = createDefaultSettings({ isDarkMode });
  expect(options.backgroundColor).toBe(THEMES[theme].colors.background);
});
