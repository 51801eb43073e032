/** The values of `android.provider.CalendarContract` that the adapter uses. */
const BASE_URI = 'content://com.android.calendar';

export const EVENTS_URI = `${BASE_URI}/events`;
export const EXCEPTION_URI = `${BASE_URI}/exception`;
export const INSTANCES_URI = `${BASE_URI}/instances/when`;
export const REMINDERS_URI = `${BASE_URI}/reminders`;
export const ATTENDEES_URI = `${BASE_URI}/attendees`;

export const ACCOUNT_TYPE_LOCAL = 'LOCAL';
export const STATUS_CONFIRMED = 1;
export const STATUS_CANCELED = 2;
export const ATTENDEE_STATUS_DECLINED = 2;
export const METHOD_DEFAULT = 0;
export const METHOD_ALERT = 1;
export const MINUTES_DEFAULT = -1;

/** The `Events` columns that make a `CalendarEvent`; `Instances` offers them too. */
const DISPLAY_COLUMNS = [
  'calendar_id',
  'title',
  'eventLocation',
  'description',
  'allDay',
  'eventStatus',
  'selfAttendeeStatus',
  'organizer',
  'isOrganizer',
  'guestsCanModify',
  'rrule',
  'rdate',
  'original_id',
];

export const INSTANCE_COLUMNS = ['event_id', 'begin', 'end', ...DISPLAY_COLUMNS];

/** What a copy of an event takes over, besides its timing: no id, UID or sync column. */
export const COPIED_COLUMNS = [
  'calendar_id',
  'title',
  'eventLocation',
  'description',
  'eventColor',
  'eventColor_index',
  'eventStatus',
  'eventTimezone',
  'eventEndTimezone',
  'accessLevel',
  'availability',
  'hasAttendeeData',
  'guestsCanModify',
  'guestsCanInviteOthers',
  'guestsCanSeeGuests',
  'organizer',
  'customAppPackage',
  'customAppUri',
];

export const EVENT_COLUMNS = [
  ...new Set([
    ...DISPLAY_COLUMNS,
    ...COPIED_COLUMNS,
    '_id',
    '_sync_id',
    'deleted',
    'dtstart',
    'dtend',
    'duration',
    'exrule',
    'exdate',
    'originalInstanceTime',
  ]),
];

export const REMINDER_COLUMNS = ['minutes', 'method'];

export const ATTENDEE_COLUMNS = [
  'attendeeName',
  'attendeeEmail',
  'attendeeRelationship',
  'attendeeType',
  'attendeeStatus',
  'attendeeIdentity',
  'attendeeIdNamespace',
];
