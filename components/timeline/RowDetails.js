import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../context/ThemeProvider';
import { collapseRow, finishRowCollapse } from '../../store/rowExpansionStore';
import { formatEventDuration, toLabel } from '../../util/calendar/eventText';
import { RADIUS, SPRING } from '../../util/theme/tokens';
import useOpenLocation from '../events/useOpenLocation';
import Touchable from '../ui/Touchable';
import RowDetail from './RowDetail';

const EXPANSION_SPRING = { ...SPRING, overshootClamping: true };

/** Extends the 30 pt line of the location to a full touch target. */
const LOCATION_HIT_SLOP = { top: 8, bottom: 6 };

/** The part of an expanded row that rotates down from its first line as `progress` goes to 1. */
export default function RowDetails({ rowKey, event, phase, variant, progress, longPressProps }) {
  const { colors } = useTheme();
  const openLocation = useOpenLocation();
  const contentHeight = useSharedValue(0);
  const location = toLabel(event.location ?? '');

  useEffect(() => {
    if (phase === 'expanded') {
      progress.set(withSpring(1, EXPANSION_SPRING));
    } else if (phase === 'closing') {
      progress.set(
        withSpring(0, EXPANSION_SPRING, (isFinished) => {
          if (isFinished) {
            scheduleOnRN(finishRowCollapse, rowKey);
          }
        }),
      );
    }
  }, [phase, progress, rowKey]);

  // The row may be recycled for another event.
  useEffect(() => () => progress.set(0), [progress]);

  const backgroundStyle = useAnimatedStyle(() => ({ opacity: Math.min(progress.get() * 2, 1) }));
  const frameStyle = useAnimatedStyle(() => ({ height: progress.get() * contentHeight.get() }));
  // At this angle the projected height of the content equals the height of its frame.
  const contentStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ perspective: 500 }, { rotateX: `${-Math.acos(clamp(progress.get(), 0, 1))}rad` }],
  }));

  return (
    <>
      <Animated.View
        style={[
          styles.background,
          { backgroundColor: variant === 'tomorrow' ? colors.background : colors.surface },
          backgroundStyle,
        ]}
      />
      <Animated.View style={[styles.frame, frameStyle]}>
        <Animated.View
          onLayout={({ nativeEvent }) => contentHeight.set(nativeEvent.layout.height)}
          style={[styles.content, contentStyle]}
        >
          <Touchable
            role={undefined}
            {...longPressProps}
            accessible={false}
            tabIndex={-1}
            onPress={() => collapseRow(rowKey)}
            style={[styles.details, variant === 'row' && styles.rowDetails]}
          >
            <RowDetail icon={Clock} text={formatEventDuration(event.timing)} />
            {event.seriesId !== null && (
              <View accessible role="img" aria-label="Repeats" style={styles.repeat}>
                <Repeat size={16} color={colors.onBackgroundMuted} />
              </View>
            )}
            {location ? (
              <Touchable
                role="link"
                hitSlop={LOCATION_HIT_SLOP}
                onPress={() => openLocation(event.location)}
                style={styles.location}
              >
                <RowDetail icon={MapPin} text={location} color="primary" />
              </Touchable>
            ) : (
              <RowDetail icon={MapPin} text="No location" />
            )}
          </Touchable>
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.control },
  frame: { zIndex: 2, width: '100%' },
  content: { position: 'absolute', top: 0, left: 0, right: 0, transformOrigin: 'top' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 20,
    paddingLeft: 32,
    paddingRight: 14,
  },
  rowDetails: { paddingLeft: 30, columnGap: 14 },
  repeat: { paddingTop: 2 },
  location: { flexShrink: 1 },
});
