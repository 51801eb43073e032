import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import RollingDigits, { READOUT_TEXT_PROPS, READOUT_TEXT_STYLE } from './RollingDigits';

/** The hour or the minute of the start, as a button that shows that unit on the dial. */
export default function ReadoutSegment({ label, digits, isSelected, onPress }) {
  const { colors } = useTheme();
  // A rolling digit is ten text views, so the digits roll in after the editor's first frame.
  const isPastFirstFrame = useDeferredValue(true, false);
  return (
    <Touchable
      aria-label={`${label} ${digits}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      <Text aria-hidden {...READOUT_TEXT_PROPS} style={[READOUT_TEXT_STYLE, styles.spacer]}>
        {digits}
      </Text>
      {isPastFirstFrame && (
        <>
          <RollingDigits digits={digits} color={colors.onBackground} isVisible={!isSelected} />
          <RollingDigits digits={digits} color={colors.primary} isVisible={isSelected} />
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: MIN_TOUCH_SIZE, borderRadius: RADIUS.tile },
  spacer: { paddingLeft: 2, opacity: 0 },
});
