import { StyleSheet, View } from 'react-native';

import useIsLargeText from '../../hooks/useIsLargeText';
import { updateSettings, useSetting } from '../../store/settingsStore';
import { THEMES } from '../../util/theme/themes';
import SectionHeading from '../ui/SectionHeading';
import ThemeOption from './ThemeOption';

export default function ThemeSection() {
  const selectedName = useSetting('theme');
  const isLargeText = useIsLargeText();
  return (
    <View>
      <SectionHeading>Theme</SectionHeading>
      <View role="radiogroup" aria-label="Theme" style={styles.options}>
        {Object.entries(THEMES).map(([name, theme]) => (
          <ThemeOption
            key={name}
            theme={theme}
            isSelected={name === selectedName}
            onPress={() => updateSettings({ theme: name })}
            style={isLargeText ? styles.twoPerRow : styles.fourPerRow}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  fourPerRow: { flexGrow: 1, flexBasis: '20%' },
  twoPerRow: { flexGrow: 1, flexBasis: '40%' },
});
