import htmlEntities from 'character-entities-html4';

const BLOCK_TAGS = 'blockquote|div|h[1-6]|hr|ol|p|pre|table|tr|ul';
const INLINE_TAGS = 'a|b|body|br|code|em|font|html|html-blob|i|img|li|span|strong|td|th|u';

/** Only a known element marks text as HTML, so `a < b` and `<name@example.com>` do not. */
const HTML_PATTERN = new RegExp(
  `</?(?:${BLOCK_TAGS}|${INLINE_TAGS})(?:\\s*/?>|\\s+[\\w:-]+\\s*=[^<>]*>)`,
  'i',
);

/** No alternative scans past the next `<` or the end of a comment, so matching is linear. */
const MARKUP_PATTERN = /<!--[^]*?(?:-->|$)|<[!?][^<>]*>|<(\/?)([a-z][\w:-]*)(\s[^<>]*|\/)?>/gi;
const BLOCK_TAG_PATTERN = new RegExp(`^(?:${BLOCK_TAGS})$`);
const HIDDEN_ELEMENT_PATTERN = /<(head|script|style)[\s>][^]*?(?:<\/\1>|$)/gi;
const LINK_PATTERN = /<a\s([^<>]*)>([^<]*)<\/a>/gi;
const HREF_PATTERN = /href=["'](https?:[^"']*)/i;
const ENTITY_PATTERN = /&(?:#(\d{1,7})|#x([\da-f]{1,6})|(\w{2,8}));/gi;

const NAMED_ENTITIES = new Map(Object.entries({ ...htmlEntities, apos: "'", nbsp: ' ' }));
const MAX_CODE_POINT = 0x10ffff;

/** Marks a block boundary. Adjacent boundaries collapse into one line break. */
const BOUNDARY = '\0';

function decodeEntity(entity, decimal, hexadecimal, name) {
  if (name) {
    return NAMED_ENTITIES.get(name) ?? entity;
  }
  const codePoint = decimal ? Number(decimal) : parseInt(hexadecimal, 16);
  return codePoint > 0 && codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}

/** Keeps the address of a link whose label does not show it. */
function expandLink(_link, attributes, label) {
  const url = HREF_PATTERN.exec(attributes)?.[1];
  return url && !/^https?:/.test(label) && !url.includes(label) ? `${label} (${url})` : label;
}

function replaceMarkup(_markup, closingSlash, tagName = '') {
  const name = tagName.toLowerCase();
  if (name === 'br') {
    return '\n';
  }
  if (name === 'li') {
    return closingSlash ? BOUNDARY : `${BOUNDARY}• `;
  }
  if (name === 'td' || name === 'th') {
    return closingSlash ? ' ' : '';
  }
  return BLOCK_TAG_PATTERN.test(name) ? BOUNDARY : '';
}

/**
 * Returns the readable text of `notes`, in time linear in its length. Text that is not HTML is
 * returned unchanged, and null becomes an empty string.
 *
 * @param {string | null} notes
 */
export default function toPlainText(notes) {
  if (!notes || !HTML_PATTERN.test(notes)) {
    return notes ?? '';
  }
  return notes
    .replace(HIDDEN_ELEMENT_PATTERN, '')
    .replace(LINK_PATTERN, expandLink)
    .replace(MARKUP_PATTERN, replaceMarkup)
    .split(BOUNDARY)
    .map((block) => block.trim())
    .filter(Boolean)
    .join('\n')
    .replace(ENTITY_PATTERN, decodeEntity);
}
