import { useNavigation } from '@react-navigation/native';

import { useCalendars } from '../../hooks/useCalendars';
import { getTargetCalendars, NO_TARGET_CALENDAR_MESSAGE } from '../../util/draft/targetCalendars';
import showToast from '../ui/showToast';

/** Returns `canAddEvents` and `startNewEvent(dateKey)`, which opens the editor or says why not. */
export default function useNewEvent() {
  const navigation = useNavigation();
  const { data: calendars } = useCalendars();
  const canAddEvents = !calendars || getTargetCalendars(calendars).length > 0;

  function startNewEvent(dateKey) {
    if (canAddEvents) {
      navigation.navigate('Editor', { dateKey });
    } else {
      showToast(NO_TARGET_CALENDAR_MESSAGE, { isError: true });
    }
  }

  return { canAddEvents, startNewEvent };
}
