import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from '../../context/DisplayProvider';
import { toLabel } from '../../util/calendar/eventText';
import { formatAlarmSummary } from '../../util/draft/alarms';
import { createDraftBase, resolveDraft } from '../../util/draft/draft';
import { MAX_LOCATION_LENGTH } from '../../util/draft/limits';
import { formatRepeat } from '../../util/draft/repeatText';
import useOpenLocation from '../events/useOpenLocation';
import DetailRow from '../ui/DetailRow';
import RowGroup from '../ui/RowGroup';
import EditorHeader from './EditorHeader';
import EventSummary from './EventSummary';
import InlineMessage from './InlineMessage';
import NotesText from './NotesText';
import useCloseScreen from '../../hooks/useCloseScreen';

/** Keyed by `readOnlyReason`. */
const READ_ONLY_MESSAGES = {
  calendar: 'This calendar is view-only.',
  invitation: 'This is an invitation. Only its organiser can change it.',
};

const BOTTOM_PADDING = 24;

/** An event that the user cannot change. It has a row only for what the event has. */
export default function EventCard({ details, notice }) {
  const insets = useSafeAreaInsets();
  const display = useDisplay();
  const closeEditor = useCloseScreen();
  const openLocation = useOpenLocation();
  const values = resolveDraft(createDraftBase(details, display.timeZone), {});
  const { location, notes } = values;
  const isSeries = details.seriesId !== null;

  return (
    <>
      <EditorHeader title="Event" closeLabel="Close" onClose={closeEditor} />
      <ScrollView
        testID="event-card"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + BOTTOM_PADDING }]}
      >
        {notice}
        <EventSummary event={details} />
        <RowGroup>
          {location !== '' && (
            <DetailRow
              role="link"
              icon={MapPin}
              label={toLabel(location, MAX_LOCATION_LENGTH)}
              hasChevron
              onPress={() => openLocation(location)}
            />
          )}
          {details.alarms.length > 0 && (
            <DetailRow icon={Bell} label="Alarm" value={formatAlarmSummary(values, display)} />
          )}
          {isSeries && (
            <DetailRow
              icon={Repeat}
              label="Repeat"
              value={details.repeat && formatRepeat(details.repeat)}
            />
          )}
          {notes !== '' && <NotesText notes={notes} />}
        </RowGroup>
        <InlineMessage icon={Lock} text={READ_ONLY_MESSAGES[details.readOnlyReason]} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16, paddingTop: 4 },
});
