import { updateSettings, useSetting } from '../../store/settingsStore';
import SwitchRow from './SwitchRow';

/** A SwitchRow for the boolean setting `name`. */
export default function SettingSwitchRow({ name, ...props }) {
  const isOn = useSetting(name);
  return (
    <SwitchRow {...props} isOn={isOn} onChange={(value) => updateSettings({ [name]: value })} />
  );
}
