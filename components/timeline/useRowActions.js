import { useNavigation } from '@react-navigation/native';

import { useDisplay } from '../../context/DisplayProvider';
import { useSheets } from '../../context/SheetContext';
import useFeedback from '../../hooks/useFeedback';
import { collapseRow, expandRow, isRowExpanded } from '../../store/rowExpansionStore';
import { formatTiming, getEventTitle, MAX_HEADING_LENGTH } from '../../util/calendar/eventText';
import useDeleteEvent from '../events/useDeleteEvent';
import useMoveEvent from '../events/useMoveEvent';
import useNewEvent from '../events/useNewEvent';
import MenuSheet from '../ui/MenuSheet';
import listRowActions from './listRowActions';

/** Returns the functions that carry out the actions of `listRowActions`, and `useNewEvent`. */
export default function useRowActions() {
  const navigation = useNavigation();
  const display = useDisplay();
  const { showSheet } = useSheets();
  const { vibrate } = useFeedback();
  const { canAddEvents, startNewEvent } = useNewEvent();
  const moveEvent = useMoveEvent();
  const deleteEvent = useDeleteEvent();

  function runRowAction(name, event, rowKey) {
    const handlers = {
      showDetails: () => {
        vibrate('expand');
        expandRow(rowKey);
      },
      hideDetails: () => collapseRow(rowKey),
      open: () => navigation.navigate('Editor', { event }),
      move: () => moveEvent(event),
      duplicate: () => navigation.navigate('Editor', { duplicateOf: event }),
      remove: () => deleteEvent(event),
    };
    handlers[name]();
  }

  async function showRowMenu(event, rowKey) {
    const actions = listRowActions({
      isEditable: event.readOnlyReason === null,
      isExpanded: isRowExpanded(rowKey),
      canAddEvents,
    });
    const name = await showSheet(MenuSheet, {
      title: getEventTitle(event, MAX_HEADING_LENGTH),
      message: formatTiming(event.timing, display),
      options: actions.map(({ name: value, ...option }) => ({ value, ...option })),
    });
    if (name) {
      runRowAction(name, event, rowKey);
    }
  }

  return { canAddEvents, startNewEvent, runRowAction, showRowMenu };
}
