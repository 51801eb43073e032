import { classifyRule, CUSTOM_REPEAT } from '../../../util/recurrence/repeat';
import createCalendarStore from '../createCalendarStore';
import createExpoWriter, { canUpdateWithExpo } from './createExpoWriter';
import createProviderReader from './createProviderReader';
import { planDeleteFuture, planUpdateFuture } from './futurePlans';
import { hasGuests, toAlarms, toEvent } from './rows';
import {
  createSnapshot,
  planDeleteThis,
  planInsert,
  planUpdateThis,
  toStoredEvent,
} from './singlePlans';
import { getRowSeries, getRowSpan } from './timingColumns';

function getRepeat({ event, master }, timeZone) {
  if (event.seriesId === null) {
    return null;
  }
  const hasOneRule = master?.row.rrule && !master.row.rdate && !master.row.exrule;
  return hasOneRule ? classifyRule(getRowSeries(master.row), timeZone) : CUSTOM_REPEAT;
}

function toSavedEvent(rowId, row, calendar) {
  return toEvent(rowId, row, getRowSpan(row), calendar);
}

/**
 * expo-calendar lists events and writes single ones. A write that involves a series, or that could
 * lose data through expo-calendar, is one atomic batch of `provider`.
 *
 * @param {{ expoCalendar: object, provider: object }} nativeApi
 */
export default function createAndroidCalendarStore(nativeApi) {
  const { expoCalendar, provider } = nativeApi;
  const { listEvents, findOccurrence, loadExceptions, listCopyIds } =
    createProviderReader(nativeApi);
  const expoWriter = createExpoWriter(expoCalendar, listCopyIds);

  async function applyPlan({ operations, target, row }, calendar) {
    const uris = operations.length > 0 ? await provider.applyBatch(operations) : [];
    const rowId = target.id ?? uris[target.insertIndex].split('/').at(-1);
    return toSavedEvent(rowId, row, calendar);
  }

  async function readDetails(occurrence, timeZone) {
    return {
      alarms: toAlarms(occurrence.stored.reminders),
      repeat: getRepeat(occurrence, timeZone),
      hasGuests: hasGuests(occurrence.stored.attendees, occurrence.calendar),
    };
  }

  async function createEvent(calendar, newEvent, { timeZone, requestId }) {
    const stored = toStoredEvent(newEvent, timeZone);
    await expoWriter.rollBackCreate(requestId);
    if (newEvent.repeat) {
      return applyPlan(planInsert(stored), calendar);
    }
    const id = await expoWriter.createEvent(calendar, stored, requestId);
    return toSavedEvent(id, stored.row, calendar);
  }

  async function updateEvent(occurrence, changes, { calendar, timeZone, scope }) {
    const { master } = occurrence;
    const plan =
      master && scope === 'future'
        ? planUpdateFuture(occurrence, await loadExceptions(master.row), changes, timeZone)
        : planUpdateThis(occurrence, changes, timeZone);
    if (!canUpdateWithExpo(occurrence, changes)) {
      return applyPlan(plan, calendar);
    }
    await expoWriter.updateEvent(plan.target.id, plan.values, changes.alarm);
    return toSavedEvent(plan.target.id, plan.row, calendar);
  }

  async function deleteEvent(occurrence, scope) {
    const { event, stored, master, calendar } = occurrence;
    if (event.seriesId === null) {
      await expoWriter.deleteEvent(event.id);
      return hasGuests(stored.attendees, calendar) ? null : createSnapshot(occurrence);
    }
    await provider.applyBatch(
      master && scope === 'future'
        ? planDeleteFuture(occurrence, await loadExceptions(master.row))
        : planDeleteThis(occurrence),
    );
    return null;
  }

  return createCalendarStore(nativeApi, {
    capabilities: { canChangeCalendar: false },
    isPreferredCalendar: (calendar) => calendar.isPrimary,
    listEvents,
    findOccurrence,
    readDetails,
    createEvent,
    updateEvent,
    deleteEvent,
    restoreEvent: (calendar, snapshot) => applyPlan(planInsert(snapshot), calendar),
  });
}
