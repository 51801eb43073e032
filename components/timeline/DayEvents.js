import { useFlashListContext } from '@shopify/flash-list';
import { useLayoutEffect } from 'react';

import { hasEnded } from '../../util/timeline/dayText';
import selectDayEntries from '../../util/timeline/selectDayEntries';
import EventRow from './EventRow';
import ShowAllButton from './ShowAllButton';

/**
 * The rows of one day.
 *
 * @param {'today' | 'tomorrow' | 'row'} props.variant
 * @param {number} [props.nowMs] Mutes the events that have ended.
 */
export default function DayEvents({ dateKey, entries, dayDetail, variant, nowMs }) {
  const shownEntries = selectDayEntries(entries, dayDetail);
  const hiddenCount = entries.length - shownEntries.length;
  const isSummary = dayDetail === 'summary';
  const list = useFlashListContext();

  // Without this, FlashList learns of a day's new height a frame late, and days overlap meanwhile.
  useLayoutEffect(() => {
    if (isSummary || !list) {
      return undefined;
    }
    list.layout();
    return list.layout;
  }, [list, isSummary, shownEntries.length]);

  return (
    <>
      {shownEntries.map((entry, index) => (
        // Keying by index lets FlashList recycle the rows of a day along with the day.
        <EventRow
          key={index}
          entry={entry}
          dateKey={dateKey}
          variant={variant}
          isMuted={nowMs !== undefined && hasEnded(entry.event, nowMs)}
          hiddenCount={isSummary ? hiddenCount : 0}
        />
      ))}
      {!isSummary && hiddenCount > 0 && (
        <ShowAllButton dateKey={dateKey} hiddenEntries={entries.slice(-hiddenCount)} />
      )}
    </>
  );
}
