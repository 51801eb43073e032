export const FONTS = {
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_800ExtraBold',
};

export const RADIUS = { block: 24, control: 16, tile: 10, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** The width of the centred column on a tablet. */
export const MAX_CONTENT_WIDTH = 600;

/** The tab bar's height above the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;

/** Reanimated skips a spring when the system's Reduce Motion switch is on. */
export const SPRING = { damping: 26, stiffness: 280, mass: 1 };

/**
 * @param {string} color `#RRGGBB`.
 * @param {number} alpha From 0 to 1.
 */
export function withAlpha(color, alpha) {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
