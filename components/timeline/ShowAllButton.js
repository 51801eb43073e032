import { useEffect } from 'react';

import { setDayDetail, useTimelineStore } from '../../store/timelineStore';
import { getRowKey } from '../../util/timeline/timelineDays';
import Button from '../ui/Button';

/** Ends a very full day. A saved event among `hiddenEntries` opens the day without a press. */
export default function ShowAllButton({ dateKey, hiddenEntries }) {
  const highlightedRowKey = useTimelineStore((state) => state.highlightedRowKey);
  const isHighlightHidden = hiddenEntries.some(
    ({ event }) => getRowKey(dateKey, event) === highlightedRowKey,
  );

  useEffect(() => {
    if (isHighlightHidden) {
      setDayDetail(dateKey, 'all');
    }
  }, [isHighlightHidden, dateKey]);

  return (
    <Button
      label="Show all"
      variant="text"
      isCompact
      onPress={() => setDayDetail(dateKey, 'all')}
    />
  );
}
