import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import SearchResults from '../../components/search/SearchResults';
import BackButton from '../../components/ui/BackButton';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';

export default function SearchScreen() {
  const [queryText, setQueryText] = useState('');
  const deferredQueryText = useDeferredValue(queryText);

  return (
    <Screen edges={['top', 'bottom']}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.content}>
        <View style={styles.header}>
          <BackButton />
          <SearchField
            testID="search-input"
            label="Search events"
            placeholder="Title, place or notes"
            autoFocus
            value={queryText}
            onChangeText={setQueryText}
            style={styles.field}
          />
        </View>
        <SearchResults queryText={deferredQueryText.trim()} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 8,
    paddingRight: 16,
    paddingTop: 6,
    paddingBottom: 8,
  },
  field: { flex: 1 },
});
