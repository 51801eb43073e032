import CalendarError from '../calendar/CalendarError';

/** @param {import('../calendar/types').RefusalReason} reason */
export default function createRefusal(reason, message) {
  return new CalendarError('refused', message, { reason });
}
