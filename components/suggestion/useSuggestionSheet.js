export default function useSuggestionSheet() {
  return function showSuggestion() {};
}
