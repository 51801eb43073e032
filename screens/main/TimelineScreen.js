import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import TimeOverlayTrigger from '../../components/overlay/TimeOverlayTrigger';
import useSuggestionSheet from '../../components/suggestion/useSuggestionSheet';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import { useDisplay } from '../../context/DisplayProvider';

export default function TimelineScreen() {
  const navigation = useNavigation();
  const { todayKey } = useDisplay();
  const showSuggestion = useSuggestionSheet();
  return (
    <Screen>
      <TimeOverlayTrigger>
        <View testID="timeline-header">
          <Button label="Get an idea from Pip" onPress={showSuggestion} />
          <Button
            label="New event"
            onPress={() => navigation.navigate('Editor', { dateKey: todayKey })}
          />
        </View>
      </TimeOverlayTrigger>
    </Screen>
  );
}
