/**
 * @typedef {object} Theme
 * @property {string} label
 * @property {boolean} isDark
 * @property {Record<string, string>} colors By role: `onX` is the text colour on `x`.
 */

/** @type {Record<string, Theme>} */
export const THEMES = {
  beige: {
    label: 'Beige',
    isDark: false,
    colors: {
      background: '#F7F0E4',
      surface: '#FFFBF4',
      surfaceVariant: '#EDE1CC',
      border: '#E2D5BE',
      onBackground: '#2B2219',
      onBackgroundMuted: '#6B5C49',
      primary: '#A93A18',
      onPrimary: '#FFFFFF',
      primaryContainer: '#F8D9B4',
      onPrimaryContainer: '#2B2219',
      error: '#A8231C',
      onError: '#FFFFFF',
    },
  },
  night: {
    label: 'Night',
    isDark: true,
    colors: {
      background: '#0F1220',
      surface: '#1A1E32',
      surfaceVariant: '#272C47',
      border: '#2B3150',
      onBackground: '#F1F0FA',
      onBackgroundMuted: '#B0B4D2',
      primary: '#FFC65C',
      onPrimary: '#231A05',
      primaryContainer: '#2F3468',
      onPrimaryContainer: '#F1F0FA',
      error: '#FF9C94',
      onError: '#2B0A07',
    },
  },
  mint: {
    label: 'Mint',
    isDark: false,
    colors: {
      background: '#EBF7F0',
      surface: '#FAFFFC',
      surfaceVariant: '#D5EBDE',
      border: '#C6E0D1',
      onBackground: '#12291F',
      onBackgroundMuted: '#436355',
      primary: '#0B6B4C',
      onPrimary: '#FFFFFF',
      primaryContainer: '#B4E8CE',
      onPrimaryContainer: '#12291F',
      error: '#A8231C',
      onError: '#FFFFFF',
    },
  },
  slate: {
    label: 'Slate',
    isDark: true,
    colors: {
      background: '#252C35',
      surface: '#2F3843',
      surfaceVariant: '#3B4653',
      border: '#414D5B',
      onBackground: '#F0F4F8',
      onBackgroundMuted: '#BFCAD6',
      primary: '#96D4FF',
      onPrimary: '#0C2233',
      primaryContainer: '#37526B',
      onPrimaryContainer: '#F0F4F8',
      error: '#FFB1A9',
      onError: '#2B0A07',
    },
  },
};
