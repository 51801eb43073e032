import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDisplay } from '../../context/DisplayProvider';
import { useTimeline } from '../../context/TimelineContext';
import useRowSwipe from '../../hooks/useRowSwipe';
import { collapseRow, useRowPhase } from '../../store/rowExpansionStore';
import { setDayDetail, useTimelineStore } from '../../store/timelineStore';
import { getEventAccessibilityLabel, getEventTitle } from '../../util/calendar/eventText';
import { RADIUS } from '../../util/theme/tokens';
import { getRowKey } from '../../util/timeline/timelineDays';
import IconButton from '../ui/IconButton';
import Touchable from '../ui/Touchable';
import { LONG_PRESS_DELAY_MS, PRESS_DELAY_MS } from './DaySurface';
import EventLine from './EventLine';
import HiddenCountButton from './HiddenCountButton';
import listRowActions from './listRowActions';
import RowDetails from './RowDetails';
import RowHighlight from './RowHighlight';

/** @param {number} props.hiddenCount The other events of a day that shows only this one. */
export default function EventRow({ entry, dateKey, variant, isMuted, hiddenCount }) {
  const { event } = entry;
  const display = useDisplay();
  const { calendarsById, canAddEvents, isLargeText, runRowAction, showRowMenu, startNewEvent } =
    useTimeline();
  const rowKey = getRowKey(dateKey, event);
  const phase = useRowPhase(rowKey);
  const isHighlighted = useTimelineStore((state) => state.highlightedRowKey === rowKey);
  const swipe = useRowSwipe(rowKey);
  const calendar = calendarsById.get(event.calendarId);
  const isExpanded = phase === 'expanded';
  const isBesideDate = variant === 'row' && !isLargeText;

  const actions = listRowActions({
    isEditable: event.readOnlyReason === null,
    isExpanded,
    canAddEvents,
  });
  const longPressProps = {
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress: () => startNewEvent(dateKey),
  };

  function handlePress() {
    if (swipe.hasSwiped()) {
      return;
    }
    if (isExpanded) {
      collapseRow(rowKey);
    } else if (hiddenCount > 0) {
      setDayDetail(dateKey, 'list');
    } else {
      runRowAction('open', event, rowKey);
    }
  }

  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <View
        testID="event-row"
        collapsable={false}
        style={[styles.row, !isBesideDate && styles.inset]}
      >
        {isHighlighted && <RowHighlight rowKey={rowKey} offsetX={swipe.offsetX} />}

        <Touchable
          aria-label={getEventAccessibilityLabel(event, calendar, display)}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            runRowAction(nativeEvent.actionName, event, rowKey)
          }
          unstable_pressDelay={PRESS_DELAY_MS}
          onPress={handlePress}
          {...longPressProps}
          style={styles.button}
        >
          <EventLine
            entry={entry}
            color={calendar?.color}
            variant={variant}
            isMuted={isMuted}
            isExpanded={isExpanded}
            animatedStyle={swipe.lineStyle}
          />
        </Touchable>
        {hiddenCount > 0 ? (
          <HiddenCountButton
            {...longPressProps}
            count={hiddenCount}
            onPress={() => setDayDetail(dateKey, 'list')}
          />
        ) : (
          <IconButton
            label={`Actions for ${getEventTitle(event)}`}
            icon={EllipsisVertical}
            size={18}
            color="onBackgroundMuted"
            onPress={() => swipe.hasSwiped() || showRowMenu(event, rowKey)}
            {...longPressProps}
            style={styles.menuButton}
          />
        )}
        {phase !== 'closed' && (
          <RowDetails
            key={rowKey}
            rowKey={rowKey}
            event={event}
            phase={phase}
            variant={variant}
            progress={swipe.progress}
            longPressProps={longPressProps}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // RowDetails is as wide as the row, so it wraps onto a line of its own.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: 6 },
  inset: { marginLeft: 8 },

  button: { zIndex: 1, flex: 1, borderRadius: RADIUS.control },
  menuButton: { zIndex: 1, marginRight: -6, marginLeft: -4 },
});
