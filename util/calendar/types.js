/**
 * The data shapes that cross the `CalendarStore` interface. They are plain objects and are the
 * same on every platform.
 *
 * @typedef {object} Calendar
 * @property {string} id
 * @property {string} title Never empty.
 * @property {string} color `#RRGGBB`.
 * @property {string} sourceName The account name.
 * @property {boolean} allowsModifications
 * @property {boolean} isAvailable False when Android hides the calendar or does not sync it.
 * @property {boolean} isDefault True for at most one calendar, which is writable and available.
 *
 * @typedef {{ isAllDay: false, startMs: number, endMs: number }
 *   | { isAllDay: true, startDateKey: string, endDateKey: string }} Timing
 *   Ends are exclusive. `endMs >= startMs` and `endDateKey > startDateKey` always hold.
 *
 * @typedef {object} CalendarEvent One occurrence.
 * @property {string} key Unique among occurrences: the id plus the start.
 * @property {string} id Shared by the occurrences of a series.
 * @property {string} calendarId
 * @property {string} title May be empty.
 * @property {string | null} location
 * @property {string | null} notes As stored, so possibly HTML.
 * @property {Timing} timing
 * @property {string | null} seriesId Null for a single event. Edited occurrences share it too.
 * @property {null | 'calendar' | 'invitation'} readOnlyReason
 *
 * @typedef {object} Alarm
 * @property {'relative' | 'absolute' | 'location' | 'systemDefault'} type
 * @property {number | null} offsetMinutes Negative before the start; null unless `relative`.
 *
 * @typedef {object} Repeat
 * @property {'daily' | 'weekly' | 'biweekly' | 'monthly' | 'yearly' | 'custom'} frequency
 *   `custom` is never written.
 * @property {string | null} untilDateKey The last date that can have an occurrence.
 * @property {number | null} occurrenceCount Read from a rule with COUNT; never written.
 *
 * @typedef {CalendarEvent & { alarms: Alarm[], repeat: Repeat | null, hasGuests: boolean }}
 *   EventDetails
 *
 * @typedef {object} NewEvent
 * @property {string} calendarId
 * @property {string} title
 * @property {string | null} location
 * @property {string | null} notes
 * @property {Timing} timing
 * @property {number[]} alarmOffsets Minutes, negative before the start.
 * @property {Repeat | null} repeat
 *
 * @typedef {object} EventChanges Only the keys that the user changed are present.
 * @property {string} [calendarId] Needs `canChangeCalendar`, and scope `future` for a series.
 * @property {string} [title]
 * @property {string | null} [location]
 * @property {string | null} [notes]
 * @property {Timing} [timing]
 * @property {{ fromOffsetMinutes: number | null, toOffsetMinutes: number | null }} [alarm]
 *   Replaces one relative alarm and keeps the others. A null `from` adds; a null `to` removes.
 * @property {Repeat | null} [repeat] For a single event, or for a series with scope `future`.
 *
 * @typedef {'this' | 'future'} Scope Required for an occurrence of a series.
 *
 * @typedef {'notSynced' | 'laterEdits' | 'editedOccurrence' | 'notOrganizer' | 'complexRule'
 *   | 'dayMove' | 'seriesCalendar' | 'allDaySwitch' | 'locationAlarm'} RefusalReason
 *   The `reason` of a `refused` error; docs/platform-behaviour.md says when each occurs.
 *
 * @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus
 *
 * @typedef {object} CalendarStore Every method that rejects does so with a `CalendarError`.
 * @property {{ canChangeCalendar: boolean }} capabilities
 * @property {() => Promise<PermissionStatus>} getPermission
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<Calendar[]>} listCalendars
 * @property {(query: { calendarIds: string[], startDateKey: string, endDateKey: string,
 *   timeZone: string }) => Promise<{ events: CalendarEvent[], failedCalendarIds: string[] }>
 *   } listEvents
 *   Occurrences that overlap the dates in `timeZone`, in any order, without cancelled, declined
 *   or malformed ones. Rejects only when every calendar fails. iOS lists at most four years.
 * @property {(event: CalendarEvent, options: { timeZone: string }) => Promise<EventDetails>
 *   } getEventDetails
 *   Reads the current state. A single event is found even after another app moved it.
 * @property {(event: NewEvent, options: WriteOptions) => Promise<CalendarEvent>} createEvent
 * @property {(event: CalendarEvent, changes: EventChanges, options: WriteOptions)
 *   => Promise<CalendarEvent>} updateEvent Resolves to the occurrence after the change.
 * @property {(event: CalendarEvent, options: { scope?: Scope }) => Promise<object | null>
 *   } deleteEvent
 *   Resolves to an opaque snapshot for `restoreEvent`; null for a series or an event with guests.
 * @property {(snapshot: object) => Promise<CalendarEvent>} restoreEvent
 * @property {(listener: () => void) => () => void} subscribeToChanges
 *   Not debounced. Call it only with permission. Returns the unsubscribe function.
 *
 * @typedef {object} WriteOptions
 * @property {string} timeZone The display zone: the zone of a new timed event or a new rule.
 * @property {Scope} [scope]
 * @property {string} [requestId] Equal across the retries of one save, so that a retry completes
 *   a partial write instead of duplicating it. The fields may differ between retries.
 */
export {};
