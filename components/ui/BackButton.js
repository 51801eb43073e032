import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import IconButton from './IconButton';

export default function BackButton() {
  const navigation = useNavigation();

  function goBack() {
    // The second press of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <IconButton label="Back" icon={ChevronLeft} size={26} onPress={goBack} />;
}
