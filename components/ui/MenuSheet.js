import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import DetailRow from './DetailRow';
import GroupLabel from './GroupLabel';
import SheetHeader from './SheetHeader';

/**
 * Sheet content that lists options and closes with the `value` of the pressed one.
 *
 * @param {object[]} props.options Each has a `value`, a `label`, and optionally a `heading` above
 *   it, a `detail` at its end and DetailRow's `icon`, `dotColor`, `color` and `description`.
 * @param {unknown} [props.selectedValue] Makes the options a radio group.
 */
export default function MenuSheet({ title, message, options, selectedValue, onClose }) {
  const { colors } = useTheme();
  const isRadioGroup = selectedValue !== undefined;
  return (
    <>
      <SheetHeader title={title} message={message} />
      <View role={isRadioGroup ? 'radiogroup' : undefined} style={styles.options}>
        {options.map(({ value, heading, detail, ...rowProps }) => (
          <View key={`${rowProps.label}-${value}`}>
            {heading && <GroupLabel>{heading}</GroupLabel>}
            <DetailRow
              {...rowProps}
              {...(isRadioGroup && { role: 'radio', 'aria-checked': value === selectedValue })}
              value={detail}
              hasChevron={false}
              onPress={() => onClose(value)}
            >
              {value === selectedValue && <Check size={20} color={colors.primary} />}
            </DetailRow>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: 6 },
});
