import { formatCount, formatShortDate } from '../time/format';

/** The frequencies that the user can pick, in menu order. */
export const FREQUENCY_LABELS = {
  daily: 'Daily',
  weekly: 'Weekly',
  biweekly: 'Every 2 weeks',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

/** `hasUnknownRule` is true for an edited occurrence that does not carry the rule of its series. */
export function isCustomRepeat(repeat, hasUnknownRule) {
  return repeat ? repeat.frequency === 'custom' : hasUnknownRule;
}

export function formatRepeat(repeat, hasUnknownRule) {
  if (isCustomRepeat(repeat, hasUnknownRule)) {
    return 'Custom';
  }
  return repeat ? FREQUENCY_LABELS[repeat.frequency] : 'Never';
}

export function formatRepeatEnd({ untilDateKey, occurrenceCount }, display) {
  if (untilDateKey) {
    return formatShortDate(untilDateKey, display, display.todayKey);
  }
  return occurrenceCount ? `${formatCount(occurrenceCount, 'time')} in all` : 'No end date';
}
