/**
 * Returns a function that yields `suggestions` in random order. None repeats until all have been
 * yielded, and none is yielded twice in a row.
 *
 * @param {() => number} getRandom Returns a number from 0 up to, but excluding, 1.
 */
export default function createSuggestionIterator(suggestions, getRandom = Math.random) {
  let remaining = [];
  let previous;

  return () => {
    if (remaining.length === 0) {
      remaining = suggestions;
    }
    const candidates = remaining.filter((suggestion) => suggestion !== previous);
    previous = candidates[Math.floor(getRandom() * candidates.length)];
    remaining = remaining.filter((suggestion) => suggestion !== previous);
    return previous;
  };
}
