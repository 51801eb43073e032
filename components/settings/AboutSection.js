import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';

import { useServices } from '../../context/ServicesProvider';
import DetailRow from '../ui/DetailRow';
import SettingsSection from './SettingsSection';

export default function AboutSection() {
  const { system } = useServices();
  return (
    <SettingsSection title="About">
      <DetailRow accessible icon={Info} label="Daylark" value={`Version ${system.appVersion}`} />
      <DetailRow
        accessible
        icon={Lock}
        label="Privacy"
        description="Daylark has no account and collects nothing. Your events stay in your phone’s own calendars."
      />
    </SettingsSection>
  );
}
