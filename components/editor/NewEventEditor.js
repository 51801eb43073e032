import { useState } from 'react';

import { useDisplay } from '../../context/DisplayProvider';
import useDefaultCalendarId from '../../hooks/useDefaultCalendarId';
import { getSettings } from '../../store/settingsStore';
import { createBlankSource, getDefaultStartMinutes } from '../../util/draft/sources';
import EventForm from './EventForm';

/** @param {{ title: string, durationMinutes: number }} [props.template] */
export default function NewEventEditor({ dateKey, template }) {
  const { timeZone } = useDisplay();
  const calendarId = useDefaultCalendarId();
  // Fixed at opening, so that the time on screen changes neither with the clock nor with the zone.
  const [startMinutes] = useState(() => getDefaultStartMinutes(dateKey, Date.now(), timeZone));
  const [settings] = useState(getSettings);
  const source = createBlankSource({ dateKey, startMinutes, template, settings, timeZone });
  return <EventForm source={{ ...source, calendarId }} />;
}
