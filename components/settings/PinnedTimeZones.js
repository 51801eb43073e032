import { StyleSheet } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { DEVICE_TIME_ZONE } from '../../util/settings/settingsFormat';
import { formatZoneCity } from '../../util/time/format';
import RowGroup from '../ui/RowGroup';
import TimeZoneRow from './TimeZoneRow';

/** "Device", and the chosen zone if there is one, so that the selection shows without scrolling. */
export default function PinnedTimeZones({ chosenTimeZone, onSelect }) {
  const { deviceTimeZone } = useDisplay();
  return (
    <RowGroup style={styles.group}>
      <TimeZoneRow
        label="Device"
        description={deviceTimeZone}
        timeZone={deviceTimeZone}
        isSelected={chosenTimeZone === null}
        onPress={() => onSelect(DEVICE_TIME_ZONE)}
      />
      {chosenTimeZone !== null && (
        <TimeZoneRow
          label={formatZoneCity(chosenTimeZone)}
          description={chosenTimeZone}
          timeZone={chosenTimeZone}
          isSelected
          onPress={() => onSelect(chosenTimeZone)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: 14 },
});
