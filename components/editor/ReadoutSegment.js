import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import useIsPastFirstFrame from '../../hooks/useIsPastFirstFrame';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import RollingDigits, { READOUT_TEXT_PROPS, READOUT_TEXT_STYLE } from './RollingDigits';

/** The hour or the minute of the start, as a button that shows that unit on the dial. */
export default function ReadoutSegment({ label, digits, isSelected, onPress }) {
  const { colors } = useTheme();
  // A rolling digit is ten text views, so the digits mount after the editor's first frame.
  const isPastFirstFrame = useIsPastFirstFrame();
  // They also roll up from zero on mount, so plain text is shown until `digits` first changes.
  const [initialDigits] = useState(digits);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && digits !== initialDigits) {
    setHasChanged(true);
  }

  return (
    <Touchable
      aria-label={`${label} ${digits}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      <Text
        aria-hidden
        {...READOUT_TEXT_PROPS}
        color={isSelected ? 'primary' : 'onBackground'}
        style={[READOUT_TEXT_STYLE, styles.digits, hasChanged && styles.hidden]}
      >
        {digits}
      </Text>
      {isPastFirstFrame && (
        <View style={[StyleSheet.absoluteFill, !hasChanged && styles.hidden]}>
          <RollingDigits digits={digits} color={colors.onBackground} isVisible={!isSelected} />
          <RollingDigits digits={digits} color={colors.primary} isVisible={isSelected} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: MIN_TOUCH_SIZE, borderRadius: RADIUS.tile },
  digits: { paddingLeft: 2, textAlign: 'right' },
  hidden: { opacity: 0 },
});
