const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Returns the props that make a view one adjustable control for screen readers.
 *
 * @param {(direction: 1 | -1) => void} onStep
 */
export default function getAdjustableProps(label, valueText, onStep) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
