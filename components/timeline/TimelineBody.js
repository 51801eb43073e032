import { useNavigation } from '@react-navigation/native';

import { useDisplay } from '../../context/DisplayProvider';
import { useCalendars, useVisibleCalendars } from '../../hooks/useCalendars';
import { useTimelineStore } from '../../store/timelineStore';
import { NO_TARGET_CALENDAR_MESSAGE } from '../../util/draft/targetCalendars';
import MessageView from '../ui/MessageView';
import LoadError from './LoadError';
import TimelineDataProvider from './TimelineDataProvider';
import TimelineList from './TimelineList';
import TodayButton from './TodayButton';

/** The list of days, or the reason why there is none. */
export default function TimelineBody() {
  const navigation = useNavigation();
  const { todayKey } = useDisplay();
  const { data: calendars, isError } = useCalendars();
  const visibleCalendars = useVisibleCalendars();
  const startDateKey = useTimelineStore((state) => state.anchorDateKey) ?? todayKey;

  if (isError && !calendars) {
    return <LoadError />;
  }
  if (calendars?.length === 0) {
    return (
      <MessageView
        hasClosedEyes
        title="No calendars yet"
        message={`${NO_TARGET_CALENDAR_MESSAGE} Add a calendar account in your phone’s settings, and it will appear here.`}
      />
    );
  }
  if (visibleCalendars?.length === 0) {
    return (
      <MessageView
        hasClosedEyes
        title="All calendars are hidden"
        message="Switch one on to see your week."
        actionLabel="Choose calendars"
        onAction={() => navigation.navigate('Settings')}
      />
    );
  }
  return (
    <TimelineDataProvider startDateKey={startDateKey}>
      {/* FlashList cannot prepend reliably, so a new first day gets a new list. */}
      <TimelineList key={startDateKey} startDateKey={startDateKey} />
      <TodayButton />
    </TimelineDataProvider>
  );
}
