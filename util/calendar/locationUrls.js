/** A whole location that is one https URL with a host and without credentials. */
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/\\?#@]+(?:[/?#]\S*)?$/i;

/** Returns the location as a URL to open, or null when it must be treated as text. */
export function getHttpsUrl(location) {
  const text = location.trim();
  // Android matches schemes case-sensitively.
  return HTTPS_URL_PATTERN.test(text) ? text.replace(/^https/i, 'https') : null;
}

/** @param {'ios' | 'android'} platform */
export function getMapsUrl(location, platform) {
  // encodeURIComponent throws on a lone surrogate. It keeps parentheses, which geo: reads as a label.
  const query = encodeURIComponent(location.trim().replace(/[\uD800-\uDFFF]/gu, ''))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return platform === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`;
}
