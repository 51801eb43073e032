import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';

import SettingsSection from './SettingsSection';
import SettingSwitchRow from './SettingSwitchRow';

export default function FeedbackSection() {
  return (
    <SettingsSection title="Feedback">
      <SettingSwitchRow name="soundOn" icon={Volume2} label="Sound" />
      <SettingSwitchRow name="vibrationOn" icon={Vibrate} label="Vibration" />
    </SettingsSection>
  );
}
