/** Plans "This and future". `exceptions` is the result of `loadExceptions` for the master. */
import createRefusal from '../../../util/recurrence/createRefusal';
import { truncateRule } from '../../../util/recurrence/ruleText';
import {
  changeSeries,
  getSeriesFrom,
  keepsFrequency,
  mapStarts,
} from '../../../util/recurrence/splitSeries';
import { replaceTiming } from '../timing';
import {
  changeReminders,
  deleteEvent,
  getChangedReminders,
  getCopiedValues,
  getTextValues,
  updateEvent,
} from './operations';
import { isCancelled, isOrganizer } from './rows';
import { planInsert } from './singlePlans';
import { formatExdate, getRowSeries, getTimingValues, parseExdate } from './timingColumns';

function getOriginalStartMs({ stored, master, span }) {
  return stored === master ? span.startMs : stored.row.originalInstanceTime;
}

function assertSplittable({ master: { row }, calendar }) {
  if (!isOrganizer(row, calendar)) {
    throw createRefusal('notOrganizer', `series ${row._id} has another organizer`);
  }
  if (row.rdate || row.exrule || row.rrule.trim().includes('\n')) {
    throw createRefusal('complexRule', `series ${row._id} has RDATE, EXRULE or several RRULEs`);
  }
}

function listExceptionsFrom(exceptions, startMs) {
  return exceptions.filter(({ row }) => row.originalInstanceTime >= startMs);
}

/** Returns operations. The master comes last, because its update rebuilds the instances. */
export function planDeleteFuture(occurrence, exceptions) {
  assertSplittable(occurrence);
  const { row } = occurrence.master;
  const series = getRowSeries(row);
  const startMs = getOriginalStartMs(occurrence);
  const isWholeSeries = startMs <= series.startMs;
  const removals = (isWholeSeries ? exceptions : listExceptionsFrom(exceptions, startMs))
    .filter((exception) => !exception.row.deleted)
    .map((exception) => deleteEvent(exception.row));
  if (isWholeSeries) {
    return [...removals, deleteEvent(row)];
  }
  const values = getTimingValues({ ...series, rule: truncateRule(series, startMs) }, series);
  return [...removals, ...updateEvent({ id: row._id }, values)];
}

/**
 * Returns the series from the occurrence on, before and after `changes`, and `movedStarts`, which
 * maps the start of each exception and EXDATE to its start in the changed series.
 */
function getSeriesChange(occurrence, exceptions, { timing, repeat }, timeZone) {
  const { master, span: fromSpan } = occurrence;
  const series = getSeriesFrom(getRowSeries(master.row), getOriginalStartMs(occurrence));
  // An exception can have another zone than its series, whose zone the result must keep.
  const toSpan = timing && replaceTiming(series, timing, timeZone);
  const shownSpan = fromSpan.isAllDay ? fromSpan : replaceTiming(series, fromSpan, timeZone);
  const changedSeries = changeSeries(series, { fromSpan: shownSpan, toSpan, repeat }, timeZone);
  const excludedStarts = parseExdate(master.row.exdate);
  const starts = [...excludedStarts, ...exceptions.map(({ row }) => row.originalInstanceTime)];
  const movedStarts = keepsFrequency(series, repeat)
    ? mapStarts(series, changedSeries, starts)
    : new Map();
  return { series, changedSeries, excludedStarts, movedStarts };
}

function getMovedExdate(startsMs, { changedSeries, movedStarts }) {
  const movedStartsMs = startsMs.map((startMs) => movedStarts.get(startMs)).filter(Number.isFinite);
  return formatExdate([...new Set(movedStartsMs)], changedSeries.isAllDay);
}

/** Returns the columns that `changes` sets on an exception that is not cancelled. */
function getExceptionValues({ stored, span }, row, changes, timeZone) {
  const isSelected = row._id === stored.row._id;
  return {
    ...getTextValues(changes),
    ...(isSelected &&
      changes.timing &&
      getTimingValues(replaceTiming(span, changes.timing, timeZone), span)),
  };
}

/** Returns the columns that keep an exception on its occurrence, or null when that is gone. */
function getLinkValues(row, { series, changedSeries, movedStarts }) {
  const startMs = movedStarts.get(row.originalInstanceTime);
  if (startMs === null) {
    return null;
  }
  // A row that replaces no occurrence of the rule is left as it is.
  const isUnchanged =
    startMs === undefined ||
    (startMs === row.originalInstanceTime && changedSeries.isAllDay === series.isAllDay);
  return isUnchanged
    ? {}
    : { originalInstanceTime: startMs, originalAllDay: Number(changedSeries.isAllDay) };
}

/** Changes a whole series in its own rows, so that its UID and its exceptions survive. */
function planUpdateInPlace(occurrence, exceptions, changes, timeZone) {
  const { stored, master } = occurrence;
  const hasTimeChange = changes.timing !== undefined || changes.repeat !== undefined;
  const change = hasTimeChange ? getSeriesChange(occurrence, exceptions, changes, timeZone) : null;

  const exceptionOperations = exceptions.flatMap(({ row, reminders }) => {
    const target = { id: row._id };
    const linkValues = change ? getLinkValues(row, change) : {};
    if (linkValues === null) {
      return row.deleted ? [] : [deleteEvent(row)];
    }
    if (isCancelled(row)) {
      return updateEvent(target, linkValues);
    }
    const values = { ...linkValues, ...getExceptionValues(occurrence, row, changes, timeZone) };
    return [...updateEvent(target, values), ...changeReminders(target, reminders, changes.alarm)];
  });

  const masterTarget = { id: master.row._id };
  const masterValues = {
    ...getTextValues(changes),
    ...(change && getTimingValues(change.changedSeries, change.series)),
    ...(change && master.row.exdate && { exdate: getMovedExdate(change.excludedStarts, change) }),
  };
  const savedValues =
    stored === master
      ? masterValues
      : getExceptionValues(occurrence, stored.row, changes, timeZone);
  return {
    operations: [
      ...exceptionOperations,
      ...changeReminders(masterTarget, master.reminders, changes.alarm),
      ...updateEvent(masterTarget, masterValues),
    ],
    target: { id: stored.row._id },
    row: { ...stored.row, ...savedValues },
  };
}

/**
 * Ends the series before the occurrence and inserts a new master. That has no sync id yet and so
 * can have no exception rows: cancellations become EXDATE, and edited occurrences are refused.
 */
function planSplit(occurrence, exceptions, changes, timeZone) {
  const { stored, master } = occurrence;
  if (stored !== master) {
    throw createRefusal('editedOccurrence', `event ${stored.row._id} is an exception`);
  }
  const laterRows = listExceptionsFrom(exceptions, occurrence.span.startMs).map(({ row }) => row);
  if (changes.repeat !== null && !laterRows.every(isCancelled)) {
    throw createRefusal('laterEdits', `series ${master.row._id} has later edited occurrences`);
  }
  const change = getSeriesChange(occurrence, exceptions, changes, timeZone);
  const cancelledStarts = laterRows.map((row) => row.originalInstanceTime);
  const plan = planInsert({
    row: {
      ...getCopiedValues(master.row),
      ...getTextValues(changes),
      ...getTimingValues(
        change.changedSeries,
        master.row.eventTimezone ? change.series : undefined,
      ),
      exdate: getMovedExdate([...change.excludedStarts, ...cancelledStarts], change),
    },
    reminders: getChangedReminders(master.reminders, changes.alarm),
    attendees: master.attendees,
  });
  return { ...plan, operations: [...plan.operations, ...planDeleteFuture(occurrence, exceptions)] };
}

/** @returns {import('./singlePlans').WritePlan} */
export function planUpdateFuture(occurrence, exceptions, changes, timeZone) {
  assertSplittable(occurrence);
  const series = getRowSeries(occurrence.master.row);
  // Exception rows mean nothing under another frequency, so then the master is replaced.
  const canKeepRows = keepsFrequency(series, changes.repeat) || exceptions.length === 0;
  const isFirst = getOriginalStartMs(occurrence) === series.startMs;
  const plan = isFirst && canKeepRows ? planUpdateInPlace : planSplit;
  return plan(occurrence, exceptions, changes, timeZone);
}
