import { getTypedHost, normalizeLink } from '../rules/normalizeLink';

test.each([
  ['youtu.be/x', 'https://youtu.be/x'],
  ['  http://example.com/topo?id=1 ', 'http://example.com/topo?id=1'],
  ['Https://Example.com', 'https://example.com/'],
  ['example.com:8080/topo', 'https://example.com:8080/topo'],
  ['example.com/?next=https://other.org', 'https://example.com/?next=https://other.org'],
  ['Watch this youtu.be/x', 'https://youtu.be/x'],
  ['youtube.com/@me', 'https://youtube.com/@me'],
  ['Watch my send: https://youtu.be/x.', 'https://youtu.be/x'],
])('%p becomes %p', (text, expected) => {
  expect(normalizeLink(text)).toBe(expected);
});

test.each([
  'javascript:alert(1)',
  ' JavaScript:alert(document.title)',
  'java\nscript:alert(1)',
  'file:///etc/hosts',
  'mailto:me@example.com',
  'com.example.app://open',
  'https://',
  'the big roof.',
  'https://example.com or https://example.org',
  'roof',
  'me@example.com',
  '',
])('%p is refused', (text) => {
  expect(normalizeLink(text)).toBeNull();
});

test.each(['Céüse.fr/topo', 'See https://céüse.fr:8080/?id=1'])(
  'the host of %p keeps its accents',
  (text) => {
    expect(getTypedHost(text)).toBe('céüse.fr');
  },
);
