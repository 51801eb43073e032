import { classifyRule, CUSTOM_REPEAT } from '../../../util/recurrence/repeat';
import createCalendarStore from '../createCalendarStore';
import createProviderReader from './createProviderReader';
import { planDeleteFuture, planUpdateFuture } from './futurePlans';
import { hasGuests, toAlarms, toEvent } from './rows';
import {
  createSnapshot,
  planCreate,
  planDeleteThis,
  planInsert,
  planUpdateThis,
} from './singlePlans';
import { getRowSeries, getRowSpan } from './timingColumns';

function getRepeat({ event, master }, timeZone) {
  if (event.seriesId === null) {
    return null;
  }
  const hasOneRule = master?.row.rrule && !master.row.rdate && !master.row.exrule;
  return hasOneRule ? classifyRule(getRowSeries(master.row), timeZone) : CUSTOM_REPEAT;
}

/**
 * expo-calendar supplies the permission and the calendars. Events go through `provider`, so that
 * every write is one transaction: expo-calendar writes an event and its reminders separately, and
 * its occurrence operations change the whole series.
 *
 * @param {{ expoCalendar: object, provider: object }} nativeApi
 */
export default function createAndroidCalendarStore(nativeApi) {
  const { provider } = nativeApi;
  const { listEvents, findOccurrence, loadExceptions } = createProviderReader(provider);

  async function applyPlan({ operations, target, row }, calendar) {
    const uris = operations.length > 0 ? await provider.applyBatch(operations) : [];
    const rowId = target.id ?? uris[target.insertIndex].split('/').at(-1);
    return toEvent(rowId, row, getRowSpan(row), calendar);
  }

  async function readDetails(occurrence, timeZone) {
    return {
      alarms: toAlarms(occurrence.stored.reminders),
      repeat: getRepeat(occurrence, timeZone),
      hasGuests: hasGuests(occurrence.stored.attendees, occurrence.calendar),
    };
  }

  async function updateEvent(occurrence, changes, { calendar, timeZone, scope }) {
    const { master } = occurrence;
    const plan =
      master && scope === 'future'
        ? planUpdateFuture(occurrence, await loadExceptions(master.row), changes, timeZone)
        : planUpdateThis(occurrence, changes, timeZone);
    return applyPlan(plan, calendar);
  }

  async function deleteEvent(occurrence, scope) {
    const { event, stored, master, calendar } = occurrence;
    await provider.applyBatch(
      master && scope === 'future'
        ? planDeleteFuture(occurrence, await loadExceptions(master.row))
        : planDeleteThis(occurrence),
    );
    const canRestore = event.seriesId === null && !hasGuests(stored.attendees, calendar);
    return canRestore ? createSnapshot(occurrence) : null;
  }

  return createCalendarStore(nativeApi, {
    capabilities: { canChangeCalendar: false },
    isPreferredCalendar: (calendar) => calendar.isPrimary,
    listEvents,
    findOccurrence,
    readDetails,
    createEvent: (calendar, event, timeZone) => applyPlan(planCreate(event, timeZone), calendar),
    updateEvent,
    deleteEvent,
    restoreEvent: (calendar, snapshot) => applyPlan(planInsert(snapshot), calendar),
  });
}
