import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '../../util/theme/tokens';
import useNewEvent from '../events/useNewEvent';
import useSuggestionSheet from '../suggestion/useSuggestionSheet';
import IconButton from '../ui/IconButton';
import Mascot from '../ui/Mascot';
import Touchable from '../ui/Touchable';
import MonthButton from './MonthButton';

export default function TimelineHeader() {
  const navigation = useNavigation();
  const { todayKey } = useDisplay();
  const showSuggestion = useSuggestionSheet();
  const { canAddEvents, startNewEvent } = useNewEvent();

  return (
    <View testID="timeline-header" style={styles.header}>
      <MonthButton onNewEvent={startNewEvent} />
      <Touchable aria-label="Get an idea from Pip" onPress={showSuggestion} style={styles.mascot}>
        <Mascot size={34} />
      </Touchable>
      <IconButton label="Search" icon={Search} onPress={() => navigation.navigate('Search')} />
      <IconButton
        label="New event"
        icon={Plus}
        color="onPrimary"
        backgroundColor="primary"
        isDisabled={!canAddEvents}
        onPress={() => startNewEvent(todayKey)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 18,
    paddingRight: 14,
  },
  mascot: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
