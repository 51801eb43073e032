import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import useIsLargeText from '../../hooks/useIsLargeText';
import { RADIUS } from '../../util/theme/tokens';
import ColorDot from './ColorDot';

/**
 * A lucide `icon` on a tile, or a dot in `dotColor` in the same space. At large text an icon is left
 * out, so that the words beside it do not break.
 */
export default function IconTile({ icon: Icon, color = 'onBackground', dotColor, style }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  if (Icon && isLargeText) {
    return null;
  }
  return (
    <View style={[styles.tile, Icon && { backgroundColor: colors.surfaceVariant }, style]}>
      {Icon ? <Icon size={18} color={colors[color]} /> : <ColorDot color={dotColor} size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
