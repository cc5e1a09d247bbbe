// A dot before the colon makes it a port, as in "example.com:8080", unless "//" follows.
const SCHEME_PATTERN = /^([\w+-]+:|[\w+.-]+:\/\/)/;
const WEB_PROTOCOLS = ['http:', 'https:'];

/** The http(s) URL that `text` means, with a lower-case scheme as iOS requires; otherwise null. */
export function normalizeLink(text: string): string | null {
  const trimmedText = text.trim();
  const hasScheme = SCHEME_PATTERN.test(trimmedText);
  const address = hasScheme ? trimmedText : `https://${trimmedText}`;
  if (/\s/.test(address) || !URL.canParse(address)) return null;

  const { protocol, hostname, href } = new URL(address);
  const isWebAddress = hasScheme ? WEB_PROTOCOLS.includes(protocol) : hostname.includes('.');
  return isWebAddress ? href : null;
}
