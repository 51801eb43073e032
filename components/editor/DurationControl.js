import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import useIsLargeText from '../../hooks/useIsLargeText';
import { getAdjacentStep, MIN_DURATION_MINUTES } from '../../util/draft/limits';
import { formatDuration } from '../../util/time/format';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';
import DurationSlider, { BAR_RADIUS } from './DurationSlider';

/** The duration bar between its two step buttons. Large text goes above the bar instead of on it. */
export default function DurationControl({ durationMinutes, maxDurationMinutes, onChange }) {
  const isLargeText = useIsLargeText();
  const canShorten = durationMinutes > MIN_DURATION_MINUTES;
  const canLengthen = durationMinutes < maxDurationMinutes;

  function stepDuration(direction) {
    if (direction > 0 ? canLengthen : canShorten) {
      onChange(Math.min(getAdjacentStep(durationMinutes, direction), maxDurationMinutes));
    }
  }

  const buttonProps = { size: 18, backgroundColor: 'surfaceVariant', style: styles.button };
  return (
    <View style={styles.control}>
      {isLargeText && (
        <Text testID="duration-value" variant="heading" style={styles.value}>
          {formatDuration(durationMinutes)}
        </Text>
      )}
      <View style={styles.row}>
        <IconButton
          {...buttonProps}
          label="5 minutes shorter"
          icon={Minus}
          isDisabled={!canShorten}
          onPress={() => stepDuration(-1)}
        />
        <DurationSlider
          durationMinutes={durationMinutes}
          maxDurationMinutes={maxDurationMinutes}
          hasLabel={!isLargeText}
          onChange={onChange}
          onStep={stepDuration}
        />
        <IconButton
          {...buttonProps}
          label="5 minutes longer"
          icon={Plus}
          isDisabled={!canLengthen}
          onPress={() => stepDuration(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  button: { borderRadius: BAR_RADIUS },
  value: { textAlign: 'center' },
});
