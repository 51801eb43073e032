import { useNavigation } from '@react-navigation/native';

/** Returns `closeEditor()`. A second call does not close the screen below. */
export default function useCloseEditor() {
  const navigation = useNavigation();
  return function closeEditor() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
