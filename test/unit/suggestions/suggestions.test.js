import fc from 'fast-check';

import suggestions from '../../../assets/data/suggestions.json';
import createSuggestionIterator from '../../../util/suggestions/createSuggestionIterator';

const randomNumbers = fc.infiniteStream(
  fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
);

function takeRounds(stream, roundCount) {
  const getNext = createSuggestionIterator(suggestions, () => stream.next().value);
  return Array.from({ length: roundCount }, () => suggestions.map(() => getNext().id));
}

test('bundles at least 60 suggestions with distinct ids and titles', () => {
  expect(suggestions.length).toBeGreaterThanOrEqual(60);
  expect(new Set(suggestions.map(({ id }) => id)).size).toBe(suggestions.length);
  expect(new Set(suggestions.map(({ title }) => title)).size).toBe(suggestions.length);
});

test('keeps every title within 30 characters', () => {
  expect(suggestions.filter(({ title }) => title.length > 30)).toEqual([]);
});

test('uses only durations that the editor can produce', () => {
  const isValid = ({ durationMinutes }) => durationMinutes >= 5 && durationMinutes % 5 === 0;
  expect(suggestions.filter((suggestion) => !isValid(suggestion))).toEqual([]);
});

test('yields every suggestion once before it repeats any', () => {
  const property = fc.property(randomNumbers, (stream) => {
    for (const ids of takeRounds(stream, 2)) {
      expect(new Set(ids).size).toBe(suggestions.length);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('does not start a round with the suggestion that ended the previous one', () => {
  const getNext = createSuggestionIterator(['a', 'b'], jest.fn(() => 0).mockReturnValueOnce(0.9));
  expect([getNext(), getNext(), getNext()]).toEqual(['b', 'a', 'b']);
});
