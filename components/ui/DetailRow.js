import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import ColorDot from './ColorDot';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of a RowGroup: an icon tile or colour dot, a label and a value or control. With `onPress`
 * the whole row is a button. The value wraps below the label when both do not fit.
 *
 * @param {string} [props.description] A muted line below the label.
 * @param {string} [props.value] Muted text at the end.
 * @param {string} [props.valueDotColor] Puts a dot of this colour before the value.
 * @param {boolean} [props.hasChevron] By default, when the row has `onPress` and a `value`.
 * @param {React.ReactNode} [props.children] A control at the end.
 */
export default function DetailRow({
  icon,
  dotColor,
  label,
  color,
  description,
  value,
  valueDotColor,
  onPress,
  hasChevron = Boolean(onPress && value),
  children,
  ...props
}) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} {...props} style={styles.row}>
      {(icon || dotColor) && <IconTile icon={icon} color={color} dotColor={dotColor} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text weight="semibold" color={color}>
            {label}
          </Text>
          {description && (
            <Text variant="caption" color="onBackgroundMuted">
              {description}
            </Text>
          )}
        </View>
        {value && (
          <View style={styles.value}>
            {valueDotColor && <ColorDot color={valueDotColor} />}
            <Text color="onBackgroundMuted" style={styles.valueText}>
              {value}
            </Text>
          </View>
        )}
      </View>
      {children}
      {hasChevron && (
        <ChevronRight size={18} color={colors.onBackgroundMuted} style={styles.chevron} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 53,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  labels: { flexShrink: 1, gap: 1, paddingVertical: 3 },
  value: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  valueText: { flexShrink: 1 },
  chevron: { marginLeft: -10, marginRight: -4 },
});
