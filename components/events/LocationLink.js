import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { toLabel } from '../../util/calendar/eventText';
import { MIN_TOUCH_SIZE } from '../../util/theme/tokens';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import useOpenLocation from './useOpenLocation';

export default function LocationLink({ location, style }) {
  const { colors } = useTheme();
  const openLocation = useOpenLocation();
  return (
    <Touchable role="link" onPress={() => openLocation(location)} style={[styles.link, style]}>
      <MapPin size={16} color={colors.primary} style={styles.icon} />
      <Text weight="semibold" color="primary" numberOfLines={3} style={styles.text}>
        {toLabel(location)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1, fontSize: 15 },
});
