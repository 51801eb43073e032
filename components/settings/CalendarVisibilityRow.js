import { getSettings, updateSettings, useSetting } from '../../store/settingsStore';
import DetailRow from '../ui/DetailRow';
import SwitchRow from './SwitchRow';

/** The visibility switch of one calendar. */
export default function CalendarVisibilityRow({ calendar }) {
  const { id, title, color, allowsModifications, isAvailable } = calendar;
  const isVisible = !useSetting('hiddenCalendarIds').includes(id);

  function setVisibility(shouldShow) {
    const otherIds = getSettings().hiddenCalendarIds.filter((hiddenId) => hiddenId !== id);
    updateSettings({ hiddenCalendarIds: shouldShow ? otherIds : [...otherIds, id] });
  }

  if (!isAvailable) {
    return (
      <DetailRow
        accessible
        dotColor={color}
        label={title}
        color="onBackgroundMuted"
        description="Hidden or not synced on this phone. Turn it on in your phone’s calendar app."
      />
    );
  }
  return (
    <SwitchRow
      dotColor={color}
      label={title}
      description={allowsModifications ? undefined : 'Read-only'}
      isOn={isVisible}
      onChange={setVisibility}
    />
  );
}
