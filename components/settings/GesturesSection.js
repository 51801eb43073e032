import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pointer from 'lucide-react-native/icons/pointer';

import { useServices } from '../../context/ServicesProvider';
import DetailRow from '../ui/DetailRow';
import SettingsSection from './SettingsSection';
import SettingSwitchRow from './SettingSwitchRow';

const GESTURES = [
  { icon: Pointer, label: 'Hold a day', description: 'Starts a new event on that day.' },
  {
    icon: MoveRight,
    label: 'Swipe an event right',
    description: 'Shows its length and place.',
  },
  { icon: Lightbulb, label: 'Shake the phone', description: 'Pip comes up with something to do.' },
  {
    icon: Clock,
    label: 'Hold with two fingers',
    description: 'On the Timeline’s top bar, shows the time.',
  },
];

export default function GesturesSection() {
  const { sensors } = useServices();
  return (
    <SettingsSection title="Gestures">
      {GESTURES.map((gesture) => (
        <DetailRow key={gesture.label} accessible {...gesture} />
      ))}
      <SettingSwitchRow
        name="proximityOn"
        icon={Hand}
        label="Cover for the time"
        description={
          sensors.isScreenBlankedWhenNear
            ? 'Cup your hand over the top of the phone, then lift it.'
            : 'Cup your hand over the top of the phone.'
        }
      />
    </SettingsSection>
  );
}
