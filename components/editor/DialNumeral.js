import { StyleSheet } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { setUnitValue } from '../../util/draft/dialGeometry';
import { getTimeParts } from '../../util/time/format';
import Text from '../ui/Text';

/** The dial has a fixed size, and larger numerals would overlap. The readout above it scales. */
const MAX_FONT_SCALE = 1.15;

/** An hour or a minute. On a 12-hour clock an hour has a small am or pm below it. */
export default function DialNumeral({ unit, value, isSmall, weight, color }) {
  const parts = getTimeParts(setUnitValue(0, unit, value), useDisplay());
  const textProps = { weight, color, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <>
      <Text {...textProps} isTabular style={isSmall ? styles.smallNumeral : styles.numeral}>
        {parts[unit]}
      </Text>
      {unit === 'hour' && parts.period !== '' && (
        <Text {...textProps} style={styles.period}>
          {parts.period}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  numeral: { fontSize: 17, lineHeight: 19 },
  smallNumeral: { fontSize: 14, lineHeight: 16 },
  period: { marginTop: -3, fontSize: 10, lineHeight: 12 },
});
