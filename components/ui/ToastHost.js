import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useIsTabBarVisible } from '../../store/toastStore';
import { TAB_BAR_HEIGHT } from '../../util/theme/tokens';
import WindowOverlay from './WindowOverlay';

const BOTTOM_GAP = 12;

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = useIsTabBarVisible() ? TAB_BAR_HEIGHT : 0;
  return (
    <Toaster
      position="bottom-center"
      offset={bottom + tabBarHeight + BOTTOM_GAP}
      visibleToasts={1}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? WindowOverlay : undefined}
      swipeToDismissDirection="left"
    />
  );
}
