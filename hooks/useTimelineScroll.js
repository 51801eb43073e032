import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { clearScrollRequest, useTimelineStore } from '../store/timelineStore';
import { countDaysBetween } from '../util/time/dateKeys';

/** Keeps a revealed row clear of the toast and the Today button. */
const BOTTOM_CLEARANCE = 80;

/** An animated scroll over more screens than this would only show blank days. */
const MAX_ANIMATED_SCREEN_COUNT = 4;

function measureInWindow(view) {
  return new Promise((resolve) =>
    view.measureInWindow((x, top, width, height) => resolve({ top, bottom: top + height })),
  );
}

/** Carries out the store's scroll requests on the FlashList that starts on `startDateKey`. */
export default function useTimelineScroll(startDateKey) {
  const listRef = useRef(null);
  const viewportRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const scrollRequest = useTimelineStore((state) => state.scrollRequest);
  const canAnimate = !useReducedMotion();

  useEffect(() => {
    const list = listRef.current;
    if (!scrollRequest || !isLoaded || !list) {
      return;
    }
    const index = countDaysBetween(startDateKey, scrollRequest.dateKey);
    if (index > 0) {
      list.scrollToIndex({ index, animated: false }).then(clearScrollRequest);
    } else {
      const screenCount = list.getAbsoluteLastScrollOffset() / list.getWindowSize().height;
      list.scrollToTop({ animated: canAnimate && screenCount <= MAX_ANIMATED_SCREEN_COUNT });
      clearScrollRequest();
    }
  }, [scrollRequest, isLoaded, startDateKey, canAnimate]);

  /** Scrolls as little as it takes to show the whole of `view`. */
  async function scrollIntoView(view) {
    const [row, viewport] = await Promise.all([view, viewportRef.current].map(measureInWindow));
    const distance = Math.min(
      row.top - viewport.top,
      Math.max(row.bottom + BOTTOM_CLEARANCE - viewport.bottom, 0),
    );
    const list = listRef.current;
    if (distance !== 0 && list) {
      list.scrollToOffset({
        offset: list.getAbsoluteLastScrollOffset() + distance,
        animated: canAnimate,
      });
    }
  }

  return { listRef, viewportRef, handleLoad: () => setIsLoaded(true), scrollIntoView };
}
