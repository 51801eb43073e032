import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import TimeZoneList from '../../components/settings/TimeZoneList';
import BackButton from '../../components/ui/BackButton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SearchField from '../../components/ui/SearchField';
import useChosenTimeZone from '../../hooks/useChosenTimeZone';
import useCloseScreen from '../../hooks/useCloseScreen';
import { updateSettings } from '../../store/settingsStore';

export default function TimeZoneScreen() {
  const closeScreen = useCloseScreen();
  const [query, setQuery] = useState('');
  // The value at opening: a live one would shift the rows while the screen slides out.
  const [chosenTimeZone] = useState(useChosenTimeZone());

  function selectTimeZone(timeZone) {
    updateSettings({ timeZone });
    closeScreen();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen>
        <ScreenHeader title="Time zone" start={<BackButton />} />
        <SearchField
          testID="time-zone-search"
          label="Search time zones"
          placeholder="City, country or offset"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <TimeZoneList query={query} chosenTimeZone={chosenTimeZone} onSelect={selectTimeZone} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { marginHorizontal: 16, marginTop: 2, marginBottom: 14 },
});
