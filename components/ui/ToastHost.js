import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { TAB_BAR_HEIGHT } from '../../util/theme/tokens';

const TAB_BAR_GAP = 12;

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toaster
      position="bottom-center"
      offset={bottom + TAB_BAR_HEIGHT + TAB_BAR_GAP}
      visibleToasts={1}
      swipeToDismissDirection="left"
    />
  );
}
