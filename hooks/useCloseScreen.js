import { useNavigation } from '@react-navigation/native';

/** Returns `closeScreen()`. The second press of a double tap does not close the screen below. */
export default function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
