import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeProvider';
import { setIsTabBarVisible } from '../../store/toastStore';
import { MAX_CONTENT_WIDTH, TAB_BAR_HEIGHT } from '../../util/theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

/** Labels stop growing here so that the bar keeps `TAB_BAR_HEIGHT`, as the system's bars do. */
const MAX_LABEL_SCALE = 1.4;

/** React Native maps no VoiceOver trait to `tab`. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The `tabBar` of a bottom tab navigator. `icons` holds a lucide icon for each route name. */
export default function TabBar({ state, navigation, insets, icons }) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  useEffect(() => {
    setIsTabBarVisible(isFocused);
    return () => setIsTabBarVisible(false);
  }, [isFocused]);

  function selectTab({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key });
    navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const Icon = icons[route.name];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'onBackgroundMuted';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon size={24} color={colors[color]} />
              <Text
                weight="semibold"
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 12 },
});
