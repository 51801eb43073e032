import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import useCloseScreen from '../../hooks/useCloseScreen';
import IconButton from './IconButton';

export default function BackButton() {
  const closeScreen = useCloseScreen();
  return <IconButton label="Back" icon={ChevronLeft} size={26} onPress={closeScreen} />;
}
