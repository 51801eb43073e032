import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { useCalendars } from '../../hooks/useCalendars';
import groupCalendarsByAccount from '../../util/calendar/groupCalendarsByAccount';
import DetailRow from '../ui/DetailRow';
import GroupLabel from '../ui/GroupLabel';
import CalendarVisibilityRow from './CalendarVisibilityRow';
import SettingsSection from './SettingsSection';

export default function CalendarsSection() {
  const { colors } = useTheme();
  const { data: calendars, isError, refetch } = useCalendars();

  return (
    <SettingsSection title="Calendars">
      {!calendars && !isError && (
        <ActivityIndicator
          aria-label="Loading calendars"
          color={colors.primary}
          style={styles.spinner}
        />
      )}
      {!calendars && isError && (
        <DetailRow
          label="Couldn’t load your calendars"
          value="Try again"
          onPress={() => refetch()}
        />
      )}
      {calendars?.length === 0 && (
        <DetailRow
          label="No calendars yet"
          description="Add an account in your phone’s settings, and its calendars appear here."
        />
      )}
      {groupCalendarsByAccount(calendars ?? []).map((account) => (
        <View key={account.sourceName}>
          <GroupLabel>{account.sourceName}</GroupLabel>
          {account.calendars.map((calendar) => (
            <CalendarVisibilityRow key={calendar.id} calendar={calendar} />
          ))}
        </View>
      ))}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 16 },
});
