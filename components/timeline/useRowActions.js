import { useNavigation } from '@react-navigation/native';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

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

const ICONS_BY_LABEL = {
  Peek: ChevronsUpDown,
  'Close peek': ChevronsDownUp,
  Edit: Pencil,
  View: Eye,
  'Move to…': CalendarArrowUp,
  Duplicate: Copy,
  Delete: Trash,
};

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
    const actions = listRowActions(event, { isExpanded: isRowExpanded(rowKey), canAddEvents });
    const name = await showSheet(MenuSheet, {
      title: getEventTitle(event, MAX_HEADING_LENGTH),
      message: formatTiming(event.timing, display),
      options: actions.map((action) => ({
        value: action.name,
        label: action.label,
        icon: ICONS_BY_LABEL[action.label],
        color: action.name === 'remove' ? 'error' : undefined,
      })),
    });
    if (name) {
      runRowAction(name, event, rowKey);
    }
  }

  return { canAddEvents, startNewEvent, runRowAction, showRowMenu };
}
