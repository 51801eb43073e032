/** Writes single events through expo-calendar, whose update and delete take a whole series. */
import { getChangedReminders } from './operations';
import { getReminderOffsetMinutes } from './rows';

const FIELDS_BY_COLUMN = {
  title: 'title',
  eventLocation: 'location',
  description: 'notes',
  eventTimezone: 'timeZone',
  eventEndTimezone: 'endTimeZone',
};

/** Returns expo-calendar's fields for the columns in `values`, and for `reminders` if given. */
function toFields(values, reminders) {
  const columns = Object.keys(values).filter((column) => column in FIELDS_BY_COLUMN);
  return {
    ...Object.fromEntries(columns.map((column) => [FIELDS_BY_COLUMN[column], values[column]])),
    ...('dtstart' in values && {
      startDate: new Date(values.dtstart),
      endDate: new Date(values.dtend),
      allDay: Boolean(values.allDay),
    }),
    ...(reminders && {
      alarms: reminders.map((reminder) => ({
        relativeOffset: getReminderOffsetMinutes(reminder),
        method: 'alert',
      })),
    }),
  };
}

/**
 * False for a new rule; for new times on a row with DURATION, which expo-calendar cannot clear; and
 * for a change to existing reminders, since it deletes them all before it inserts any.
 */
export function canUpdateWithExpo({ event, stored }, { repeat, timing, alarm }) {
  return (
    event.seriesId === null &&
    !repeat &&
    !(timing && stored.row.duration) &&
    !(alarm && stored.reminders.length > 0)
  );
}

export default function createExpoWriter(expoCalendar, listCopyIds) {
  /** By `requestId`: deletes the row that a failed create may have left behind. */
  const pendingRollbacks = new Map();

  /** The results of the top-level `listEvents` lack the prototype that `update` needs. */
  function getNativeEvent(id) {
    return expoCalendar.ExpoCalendarEvent.get(`${id}`);
  }

  async function updateEvent(id, values, alarmChange) {
    const reminders = alarmChange && getChangedReminders([], alarmChange);
    await (await getNativeEvent(id)).update(toFields(values, reminders));
  }

  async function deleteEvent(id) {
    await (await getNativeEvent(id)).delete();
  }

  async function rollBackCreate(requestId) {
    await pendingRollbacks.get(requestId)?.();
    pendingRollbacks.delete(requestId);
  }

  /** Resolves to the new id. A create that fails after its insert does not report that id. */
  async function createEvent(calendar, { row, reminders }, requestId) {
    const existingIds = await listCopyIds(row);
    try {
      return (await calendar.createEvent(toFields(row, reminders))).id;
    } catch (error) {
      pendingRollbacks.set(requestId, async () => {
        const insertedId = (await listCopyIds(row)).find((id) => !existingIds.includes(id));
        return insertedId && deleteEvent(insertedId);
      });
      await rollBackCreate(requestId);
      throw error;
    }
  }

  return { createEvent, updateEvent, deleteEvent, rollBackCreate };
}
