import createRefusal from '../../../util/recurrence/createRefusal';
import { classifyRule, CUSTOM_REPEAT } from '../../../util/recurrence/repeat';
import createCalendarStore from '../createCalendarStore';
import createEventReader, { toEvent } from './createEventReader';
import { getDateFields } from './dates';
import { toAlarm } from './nativeAlarms';
import { createSnapshot, getCreateFields, getUpdateFields } from './patches';

/** Never pass `instanceStartDate`: its lookup takes any event of the calendar with that start. */
function applyScope(nativeEvent, isFuture) {
  return isFuture ? nativeEvent.getOccurrenceSync({ futureEvents: true }) : nativeEvent;
}

function isFutureScope({ event }, scope) {
  return event.seriesId !== null && scope === 'future';
}

async function hasGuests(nativeEvent) {
  const attendees = await nativeEvent.getAttendees();
  return attendees.some((attendee) => !attendee.isCurrentUser);
}

/** @param {{ expoCalendar: object, provider: object, getDeviceTimeZone: () => string }} nativeApi */
export default function createIosCalendarStore(nativeApi) {
  const { expoCalendar, getDeviceTimeZone } = nativeApi;
  const { listEvents, findOccurrence } = createEventReader(nativeApi);

  function isPreferredCalendar(calendar) {
    try {
      return expoCalendar.getDefaultCalendarSync().id === calendar.id;
    } catch {
      // It throws when the phone has no default calendar.
      return false;
    }
  }

  async function readDetails({ event, nativeEvent, series }, timeZone) {
    const repeat = series ? classifyRule(series, timeZone) : CUSTOM_REPEAT;
    return {
      alarms: (nativeEvent.alarms ?? []).map(toAlarm),
      repeat: event.seriesId === null ? null : repeat,
      hasGuests: await hasGuests(nativeEvent),
    };
  }

  async function insertEvent(calendar, fields) {
    return toEvent(await calendar.createEvent(fields), calendar, getDeviceTimeZone());
  }

  /** iCloud corrupts an occurrence that one save both detaches and switches to or from all-day. */
  async function detachOccurrence({ event, nativeEvent }) {
    await nativeEvent.update({ title: event.title });
    if (!nativeEvent.isDetached) {
      throw createRefusal('allDaySwitch', `an unchanged save did not detach "${event.key}"`);
    }
  }

  /**
   * expo-calendar sets the dates before the flag, while EventKit still rounds them to days. So the
   * flag is cleared in a save of its own, and set again when the second save fails.
   */
  async function switchToTimed(occurrence, isFuture, fields, reportStep) {
    const { calendar, nativeEvent } = occurrence;
    const target = applyScope(nativeEvent, isFuture);
    await target.update({ allDay: false });
    const timedEvent = reportStep(target);
    try {
      await target.update(fields);
    } catch (error) {
      const current = await findOccurrence(timedEvent, new Map([[calendar.id, calendar]]));
      const rollbackTarget = applyScope(current.nativeEvent, isFuture);
      const dateFields = getDateFields(occurrence.event.timing, getDeviceTimeZone());
      await rollbackTarget.update({ ...dateFields, allDay: true });
      reportStep(rollbackTarget);
      throw error;
    }
  }

  async function updateEvent(occurrence, changes, { calendar, timeZone, scope, onStep }) {
    const { event, nativeEvent } = occurrence;
    const deviceTimeZone = getDeviceTimeZone();
    const isFuture = isFutureScope(occurrence, scope);
    const fields = getUpdateFields(occurrence, changes, isFuture, { timeZone, deviceTimeZone });

    function reportStep(savedNativeEvent) {
      const stepEvent = toEvent(savedNativeEvent, occurrence.calendar, deviceTimeZone);
      onStep(stepEvent);
      return stepEvent;
    }

    if ('allDay' in fields && event.seriesId !== null && !isFuture && !nativeEvent.isDetached) {
      await detachOccurrence(occurrence);
      reportStep(nativeEvent);
    }
    if (fields.allDay === false) {
      await switchToTimed(occurrence, isFuture, fields, reportStep);
    } else {
      await applyScope(nativeEvent, isFuture).update(fields);
    }
    // The scoped object wraps the same EKEvent, so `nativeEvent` shows the saved state.
    return toEvent(nativeEvent, calendar, deviceTimeZone);
  }

  async function deleteEvent(occurrence, scope) {
    const { event, nativeEvent } = occurrence;
    const canRestore = event.seriesId === null && !(await hasGuests(nativeEvent));
    const snapshot = canRestore ? createSnapshot(occurrence) : null;
    await applyScope(nativeEvent, isFutureScope(occurrence, scope)).delete();
    return snapshot;
  }

  return createCalendarStore(nativeApi, {
    capabilities: { canChangeCalendar: true },
    isPreferredCalendar,
    listEvents,
    findOccurrence,
    readDetails,
    createEvent: (calendar, event, { timeZone }) =>
      insertEvent(
        calendar,
        getCreateFields(event, { timeZone, deviceTimeZone: getDeviceTimeZone() }),
      ),
    updateEvent,
    deleteEvent,
    restoreEvent: (calendar, { fields, timing }) =>
      insertEvent(calendar, { ...fields, ...getDateFields(timing, getDeviceTimeZone()) }),
  });
}
