import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { RADIUS } from '../../util/theme/tokens';
import ColorDot from './ColorDot';

/** A lucide `icon` on a tile, or a dot in `dotColor` in the same space. */
export default function IconTile({ icon: Icon, color = 'onBackground', dotColor }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, Icon && { backgroundColor: colors.surfaceVariant }]}>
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
