import Layers from 'lucide-react-native/icons/layers-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import useDayEntries from '../../hooks/useDayEntries';
import useFeedback from '../../hooks/useFeedback';
import useIsPastFirstFrame from '../../hooks/useIsPastFirstFrame';
import { formatOverlap, getBusyPeriods, getOtherTimedEvents } from '../../util/draft/busyPeriods';
import { setUnitValue } from '../../util/draft/dialGeometry';
import getAdjacentStart from '../../util/draft/getAdjacentStart';
import { addDays } from '../../util/time/dateKeys';
import ClockDial from './ClockDial';
import DurationControl from './DurationControl';
import InlineMessage from './InlineMessage';
import StartTimeSlider from './StartTimeSlider';
import TimeReadout from './TimeReadout';

/** Includes the next day, into which the draft can run. */
function useOtherEvents(dateKey, editedEvent) {
  const { timeZone } = useDisplay();
  const entries = useDayEntries(dateKey);
  const nextDayEntries = useDayEntries(addDays(dateKey, 1));
  const events = getOtherTimedEvents([...(entries ?? []), ...(nextDayEntries ?? [])], editedEvent);
  return { events, busyPeriods: getBusyPeriods(events, dateKey, timeZone) };
}

/** The start and duration controls of a timed draft. */
export default function TimedSection({ draft, editedEvent, onEdit }) {
  const { timeZone } = useDisplay();
  const { vibrate } = useFeedback();
  const isPastFirstFrame = useIsPastFirstFrame();
  const [unit, setUnit] = useState('hour');
  const { dateKey, startMinutes, durationMinutes, maxDurationMinutes, timing } = draft;
  const { events, busyPeriods } = useOtherEvents(dateKey, editedEvent);
  const overlapText = formatOverlap(events, timing);

  function changeStart(minutes) {
    vibrate('step');
    onEdit({ startMinutes: minutes });
  }

  function changeDuration(minutes) {
    vibrate('step');
    onEdit({ durationMinutes: minutes });
  }

  function selectDialValue(value) {
    changeStart(setUnitValue(startMinutes, unit, value));
    setUnit('minute');
  }

  function stepStart(stepUnit, direction) {
    changeStart(getAdjacentStart(draft, stepUnit, direction, timeZone));
  }

  return (
    <View style={styles.section}>
      <View style={styles.clock}>
        <TimeReadout
          dateKey={dateKey}
          startMinutes={startMinutes}
          endMs={timing.endMs}
          unit={unit}
          onUnitChange={setUnit}
        />
        <ClockDial
          unit={unit}
          startMinutes={startMinutes}
          onSelect={selectDialValue}
          onStep={(direction) => stepStart(unit, direction)}
        />
      </View>
      {isPastFirstFrame && (
        <>
          <StartTimeSlider
            startMinutes={startMinutes}
            durationMinutes={durationMinutes}
            busyPeriods={busyPeriods}
            onChange={changeStart}
            onStep={(direction) => stepStart('minute', direction)}
          />
          <DurationControl
            durationMinutes={durationMinutes}
            maxDurationMinutes={maxDurationMinutes}
            onChange={changeDuration}
          />
          {/* Below the bar, so that its appearance moves no control from under a finger. */}
          {overlapText && <InlineMessage icon={Layers} text={overlapText} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  clock: { gap: 5 },
});
