import TimeOverlayTrigger from '../../components/overlay/TimeOverlayTrigger';
import TimelineBody from '../../components/timeline/TimelineBody';
import TimelineHeader from '../../components/timeline/TimelineHeader';
import Screen from '../../components/ui/Screen';
import useTimelineLifecycle from '../../hooks/useTimelineLifecycle';

export default function TimelineScreen() {
  useTimelineLifecycle();
  return (
    <Screen>
      <TimeOverlayTrigger>
        <TimelineHeader />
      </TimeOverlayTrigger>
      <TimelineBody />
    </Screen>
  );
}
