import { useSheets } from '../../context/SheetContext';
import { quoteEventTitle } from '../../util/calendar/eventText';
import ConfirmSheet from '../ui/ConfirmSheet';

export const SCOPE_ACTIONS = [
  { label: 'This event', value: 'this' },
  { label: 'This and future', value: 'future' },
];

/**
 * Returns `askForScope(event, options)`, which resolves to a `Scope`, or to undefined on cancel.
 * The options are the title's `verb`, the `message` and the `scopes` on offer.
 */
export default function useScopePrompt() {
  const { showSheet } = useSheets();
  return function askForScope(event, options = {}) {
    const {
      verb = 'Change',
      message = 'This event repeats.',
      scopes = ['this', 'future'],
    } = options;
    return showSheet(ConfirmSheet, {
      title: `${verb} ${quoteEventTitle(event)}?`,
      message,
      actions: SCOPE_ACTIONS.filter(({ value }) => scopes.includes(value)),
    });
  };
}
