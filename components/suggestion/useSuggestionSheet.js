import { useNavigation } from '@react-navigation/native';

import suggestions from '../../assets/data/suggestions.json';
import { useSheets } from '../../context/SheetContext';
import useFeedback from '../../hooks/useFeedback';
import useShakeListener from '../../hooks/useShakeListener';
import createSuggestionIterator from '../../util/suggestions/createSuggestionIterator';
import SuggestionSheet from './SuggestionSheet';

/** Shared by every opening of the sheet, so that reopening it repeats nothing either. */
const getNextSuggestion = createSuggestionIterator(suggestions);

/** Returns `showSuggestion()`, and also shows a suggestion when the phone is shaken. */
export default function useSuggestionSheet() {
  const navigation = useNavigation();
  const { showSheet, isSheetOpen } = useSheets();
  const { playSound } = useFeedback();

  async function showSuggestion() {
    const editorParams = await showSheet(SuggestionSheet, {
      initialSuggestion: getNextSuggestion(),
      getNextSuggestion,
    });
    if (editorParams) {
      navigation.navigate('Editor', editorParams);
    }
  }

  useShakeListener(() => {
    if (!isSheetOpen()) {
      playSound('shake');
      showSuggestion();
    }
  });

  return showSuggestion;
}
