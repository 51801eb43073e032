import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function SearchScreen() {
  return (
    <Screen>
      <ScreenHeader title="Search" />
    </Screen>
  );
}
