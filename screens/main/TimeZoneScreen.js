import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function TimeZoneScreen() {
  return (
    <Screen>
      <ScreenHeader title="TimeZone" />
    </Screen>
  );
}
