/** Returns the `{ name, label }` actions of a row, for its menu and for screen readers alike. */
export default function listRowActions(event, { isExpanded, canAddEvents }) {
  const isEditable = event.readOnlyReason === null;
  return [
    isExpanded
      ? { name: 'hideDetails', label: 'Close peek' }
      : { name: 'showDetails', label: 'Peek' },
    { name: 'open', label: isEditable ? 'Edit' : 'View' },
    isEditable && { name: 'move', label: 'Move to…' },
    canAddEvents && { name: 'duplicate', label: 'Duplicate' },
    isEditable && { name: 'remove', label: 'Delete' },
  ].filter(Boolean);
}
