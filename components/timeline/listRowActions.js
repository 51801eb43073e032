import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

const SHOW_DETAILS = { name: 'showDetails', label: 'Peek', icon: ChevronsUpDown };
const HIDE_DETAILS = { name: 'hideDetails', label: 'Close peek', icon: ChevronsDownUp };
const EDIT = { name: 'open', label: 'Edit', icon: Pencil };
const VIEW = { name: 'open', label: 'View', icon: Eye };
const MOVE = { name: 'move', label: 'Move to…', icon: CalendarArrowUp };
const DUPLICATE = { name: 'duplicate', label: 'Duplicate', icon: Copy };
const REMOVE = { name: 'remove', label: 'Delete', icon: Trash, color: 'error' };

/** Returns the actions of a row, for its menu and for screen readers alike. */
export default function listRowActions({ isEditable, isExpanded, canAddEvents }) {
  return [
    isExpanded ? HIDE_DETAILS : SHOW_DETAILS,
    isEditable ? EDIT : VIEW,
    isEditable && MOVE,
    canAddEvents && DUPLICATE,
    isEditable && REMOVE,
  ].filter(Boolean);
}
