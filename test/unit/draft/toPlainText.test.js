import toPlainText from '../../../util/text/toPlainText';

test.each([
  ['<p>Bring <b>boots</b> &amp; lunch</p>', 'Bring boots & lunch'],
  ['<div><p>One</p>\n<p>Two<br>Three</p></div>', 'One\nTwo\nThree'],
  ['<ul><li>Tent</li><li>Stove</li></ul>', '• Tent\n• Stove'],
  ['<p>Gr&uuml;&#223;e &#x1F600; &lt;b&gt; &constructor;</p>', 'Grüße 😀 <b> &constructor;'],
  ['<html><head><style>p { color: red }</style></head><!-- x > y --><p>Hi</p></html>', 'Hi'],
  ['<a href="https://example.com/?a=1&amp;b=2">Join</a>', 'Join (https://example.com/?a=1&b=2)'],
  ['<a href="https://example.com">example.com</a>', 'example.com'],
  ['<b>Ask</b> <name@example.com> if a < b', 'Ask <name@example.com> if a < b'],
  ['<p>&#9999999;</p>', '&#9999999;'],
])('converts %j', (notes, expected) => {
  expect(toPlainText(notes)).toBe(expected);
});

test.each([
  'a < b',
  'a <b and c> d',
  'Office <name@example.com>',
  'Join <https://example.com/meeting>',
  '  Fish &amp; chips\n\n\n<insert name>  ',
])('leaves the plain text %j untouched', (notes) => {
  expect(toPlainText(notes)).toBe(notes);
});

test('converts null to an empty string', () => {
  expect(toPlainText(null)).toBe('');
});

test.each(['<', '<a ', '<a b=', '<!--', '<style>', '&', ' ', '<a href="x">'])(
  'handles a megabyte of unterminated %j',
  (fragment) => {
    const notes = `<p>Start</p>${fragment.repeat(1_000_000 / fragment.length)}`;
    expect(toPlainText(notes).slice(0, 5)).toBe('Start');
  },
);
