import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeProvider';
import { DIAL_POSITIONS, DIAL_SIZE } from '../../util/draft/dialGeometry';
import { RADIUS } from '../../util/theme/tokens';
import DialNumeral from './DialNumeral';

const LABEL_SIZE = 28;
const CENTER_OFFSET = (DIAL_SIZE - LABEL_SIZE) / 2;
const FADE_IN = FadeIn.duration(180).reduceMotion(ReduceMotion.Never);

/** The numerals of the dial. An inner one has a background, which hides the hand behind it. */
export default function DialLabels({ unit }) {
  const { colors } = useTheme();
  return (
    <Animated.View aria-hidden entering={FADE_IN} style={StyleSheet.absoluteFill}>
      {DIAL_POSITIONS[unit].map(({ value, x, y, isInner }) => (
        <View
          key={value}
          testID={`${unit}-${value}`}
          style={[
            styles.label,
            { left: CENTER_OFFSET + x, top: CENTER_OFFSET + y },
            isInner && { backgroundColor: colors.surfaceVariant },
          ]}
        >
          <DialNumeral
            unit={unit}
            value={value}
            isSmall={isInner}
            weight="semibold"
            color={isInner ? 'onBackgroundMuted' : 'onBackground'}
          />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_SIZE,
    height: LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
