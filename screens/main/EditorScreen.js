import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function EditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="Editor" />
    </Screen>
  );
}
