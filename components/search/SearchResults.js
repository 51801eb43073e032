import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useCalendarsById } from '../../hooks/useCalendars';
import useSearchIndex from '../../hooks/useSearchIndex';
import { MAX_HEADING_LENGTH, toLabel } from '../../util/calendar/eventText';
import { searchEvents } from '../../util/search/searchEvents';
import LoadNotice from '../events/LoadNotice';
import MessageView from '../ui/MessageView';
import SectionHeading from '../ui/SectionHeading';
import SearchResultRow from './SearchResultRow';
import SearchStatus from './SearchStatus';

const RESULT_PAGE_SIZE = 100;

/** Short, because every keystroke replaces the rows. */
const DRAW_DISTANCE = 120;

const NO_POSITION_MAINTENANCE = { disabled: true };

/** List items are events, or strings for headings. */
const isHeading = (item) => typeof item === 'string';
const withHeading = (heading, events) => (events.length > 0 ? [heading, ...events] : []);

function getPlaceholder(queryText, isLoading) {
  if (queryText === '') {
    return { title: 'Find an event', message: 'Search from a year back to two years ahead.' };
  }
  if (isLoading) {
    return { title: 'Searching…', message: 'Results appear as Pip finds them.' };
  }
  return {
    title: 'No results',
    message: `Nothing matches “${toLabel(queryText, MAX_HEADING_LENGTH)}”. Try fewer or shorter words.`,
    hasClosedEyes: true,
  };
}

export default function SearchResults({ queryText }) {
  const navigation = useNavigation();
  const calendarsById = useCalendarsById();
  const { pages, coveredDates, isLoading, hasError, failedCalendarIds } = useSearchIndex();
  const [maxResultCount, setMaxResultCount] = useState(RESULT_PAGE_SIZE);
  const { upcoming, past } = searchEvents(pages, queryText, maxResultCount);
  const resultCount = upcoming.length + past.length;
  const hasMoreResults = resultCount === maxResultCount;
  const items = [...withHeading('Upcoming', upcoming), ...withHeading('Past', past)];

  function openEvent(event) {
    // On Android this screen stays attached, and its field would keep the keyboard.
    Keyboard.dismiss();
    navigation.navigate('Editor', { event });
  }

  return (
    <>
      <LoadNotice hasError={hasError} failedCalendarIds={failedCalendarIds} />
      {queryText !== '' && coveredDates && (
        <SearchStatus
          resultCount={resultCount}
          hasMoreResults={hasMoreResults}
          isLoading={isLoading}
          {...coveredDates}
        />
      )}
      {items.length === 0 ? (
        <MessageView {...getPlaceholder(queryText, isLoading)} />
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => (isHeading(item) ? item : item.key)}
          getItemType={(item) => (isHeading(item) ? 'heading' : 'event')}
          renderItem={({ item }) =>
            isHeading(item) ? (
              <SectionHeading style={styles.heading}>{item}</SectionHeading>
            ) : (
              <SearchResultRow
                event={item}
                calendar={calendarsById.get(item.calendarId)}
                onPress={openEvent}
              />
            )
          }
          drawDistance={DRAW_DISTANCE}
          onEndReached={
            hasMoreResults ? () => setMaxResultCount(maxResultCount + RESULT_PAGE_SIZE) : undefined
          }
          maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 30, paddingTop: 18, paddingBottom: 2 },
});
