import { useNavigation } from '@react-navigation/native';

import { useCalendars } from '../../hooks/useCalendars';
import showToast from '../ui/showToast';

export const NO_WRITABLE_CALENDAR_MESSAGE = 'No calendar accepts new events.';

/** Returns `canAddEvents` and `startNewEvent(dateKey)`, which opens the editor or says why not. */
export default function useNewEvent() {
  const navigation = useNavigation();
  const { data: calendars } = useCalendars();
  const canAddEvents =
    calendars?.some(({ allowsModifications, isAvailable }) => allowsModifications && isAvailable) ??
    true;

  function startNewEvent(dateKey) {
    if (canAddEvents) {
      navigation.navigate('Editor', { dateKey });
    } else {
      showToast(NO_WRITABLE_CALENDAR_MESSAGE, { isError: true });
    }
  }

  return { canAddEvents, startNewEvent };
}
