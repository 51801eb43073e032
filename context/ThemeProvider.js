import { createContext, use } from 'react';

import { useSetting } from '../store/settingsStore';
import { THEMES } from '../util/theme/themes';

const ThemeContext = createContext(THEMES.beige);

/** @returns {import('../util/theme/themes').Theme} */
export function useTheme() {
  return use(ThemeContext);
}

export default function ThemeProvider({ children }) {
  const themeName = useSetting('theme');
  return <ThemeContext value={THEMES[themeName]}>{children}</ThemeContext>;
}
