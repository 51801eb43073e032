import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

export const BATCH_DISTANCE = 240;
const REST_DELAY_MS = 80;

/**
 * A ScrollView that calls `onScroll` once per `BATCH_DISTANCE`, and once more when it rests.
 *
 * FlashList re-measures all of its items whenever one enters, and a day is only 49 pt high.
 * A longer `scrollEventThrottle` would batch them too, but on Android it drops the last event of a scroll.
 */
export default function BatchedScrollView({ onScroll, ...props }) {
  const reportedOffset = useRef(0);
  const timeoutId = useRef(undefined);

  useEffect(() => () => clearTimeout(timeoutId.current), []);

  function reportScroll(nativeEvent) {
    reportedOffset.current = nativeEvent.contentOffset.y;
    onScroll({ nativeEvent });
  }

  function handleScroll({ nativeEvent }) {
    clearTimeout(timeoutId.current);
    if (Math.abs(nativeEvent.contentOffset.y - reportedOffset.current) >= BATCH_DISTANCE) {
      reportScroll(nativeEvent);
    } else {
      timeoutId.current = setTimeout(() => reportScroll(nativeEvent), REST_DELAY_MS);
    }
  }

  return <ScrollView {...props} scrollEventThrottle={1} onScroll={handleScroll} />;
}
