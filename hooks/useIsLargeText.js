import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../util/theme/tokens';

/** Below this width at font scale 1, the parts of a row no longer fit side by side. */
const MIN_ROW_WIDTH = 280;

/** True when the system text size is so large for the window that rows must stack. */
export default function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / fontScale < MIN_ROW_WIDTH;
}
