import DetailRow from '../ui/DetailRow';
import Switch from '../ui/Switch';

/** A DetailRow that is a switch as a whole. */
export default function SwitchRow({ label, description, isOn, onChange, ...props }) {
  return (
    <DetailRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      label={label}
      description={description}
      onPress={() => onChange(!isOn)}
      {...props}
    >
      <Switch isOn={isOn} />
    </DetailRow>
  );
}
