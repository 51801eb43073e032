import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Globe from 'lucide-react-native/icons/globe';
import { View } from 'react-native';

import useChosenTimeZone from '../../hooks/useChosenTimeZone';
import useIsLargeText from '../../hooks/useIsLargeText';
import { formatZoneCity } from '../../util/time/format';
import DetailRow from '../ui/DetailRow';
import SettingsSection from './SettingsSection';
import WeekStartControl from './WeekStartControl';

export default function DateTimeSection() {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const chosenTimeZone = useChosenTimeZone();
  return (
    <SettingsSection title="Dates and times">
      <View>
        <DetailRow icon={CalendarRange} label="Week starts">
          {!isLargeText && <WeekStartControl />}
        </DetailRow>
        {isLargeText && <WeekStartControl isStacked />}
      </View>
      <DetailRow
        icon={Globe}
        label="Time zone"
        value={chosenTimeZone ? formatZoneCity(chosenTimeZone) : 'Device'}
        onPress={() => navigation.navigate('TimeZone')}
      />
    </SettingsSection>
  );
}
