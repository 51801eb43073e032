/**
 * A failed `CalendarStore` call.
 *
 * - `permission`: calendar access is missing.
 * - `notFound`: the event or its calendar no longer exists.
 * - `readOnly`: the calendar or the invitation does not accept the change.
 * - `refused`: the operation could damage a series, so nothing was written; see `reason`.
 * - `failed`: any other native error, kept in `cause`.
 */
export default class CalendarError extends Error {
  /**
   * @param {'permission' | 'notFound' | 'readOnly' | 'refused' | 'failed'} code
   * @param {string} message For developers. `getErrorMessage` has the text for users.
   * @param {{ reason?: string, cause?: unknown }} [options]
   */
  constructor(code, message, { reason, cause } = {}) {
    super(message, { cause });
    this.name = 'CalendarError';
    this.code = code;
    this.reason = reason;
  }
}
