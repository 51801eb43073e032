import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import { formatCount } from '../../util/time/format';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** The "+2" of a day that shows only one of its events. */
export default function HiddenCountButton({ count, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`Show ${formatCount(count, 'more event')}`}
      {...props}
      style={styles.button}
    >
      <Text
        variant="caption"
        weight="bold"
        style={[styles.badge, { backgroundColor: colors.surfaceVariant }]}
      >{`+${count}`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    zIndex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -2,
    marginRight: -2,
    paddingHorizontal: 8,
    borderRadius: RADIUS.pill,
  },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
});
