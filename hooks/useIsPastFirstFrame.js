import { useDeferredValue } from 'react';

/** False in a component's first render, so that its costly parts do not delay a screen's opening. */
export default function useIsPastFirstFrame() {
  return useDeferredValue(true, false);
}
