import { getHttpsUrl, getMapsUrl } from '../../../util/calendar/locationUrls';

test('opens a location that is an https URL as a link', () => {
  expect(getHttpsUrl(' HTTPS://meet.example.com/a?b=1 ')).toBe('https://meet.example.com/a?b=1');
});

test.each([
  'http://example.com',
  'javascript:alert(1)',
  'tel:123',
  'intent://scan#Intent;end',
  'file:///etc/hosts',
  'https://',
  'https://bank.example@other.example',
  'https://example.com and Room 4',
])('treats %s as text', (location) => {
  expect(getHttpsUrl(location)).toBeNull();
});

test.each([
  ['ios', 'https://maps.apple.com/?q=Caf%C3%A9%20%26%20Bar%20%28%232%29%3Fz%3D1'],
  ['android', 'geo:0,0?q=Caf%C3%A9%20%26%20Bar%20%28%232%29%3Fz%3D1'],
])('encodes the text for the maps app on %s', (platform, expected) => {
  expect(getMapsUrl('Café & Bar (#2)?z=1', platform)).toBe(expected);
});

test('drops half an emoji and keeps a whole one', () => {
  expect(getMapsUrl('\uD83Ca🎉', 'android')).toBe('geo:0,0?q=a%F0%9F%8E%89');
});
