// A dot before the colon makes it a port, as in "example.com:8080", unless "//" follows.
const SCHEME_PATTERN = /^([\w+-]+:|[\w+.-]+:\/\/)/;
const EMBEDDED_ADDRESS_PATTERN = /https?:\/\/\S*[^\s.,;:!?)"”]/gi;
const WEB_PROTOCOLS = ['http:', 'https:'];

/** Apps share a link inside a sentence. Other text is only trimmed. */
function extractAddress(text: string): string {
  const trimmedText = text.trim();
  const addresses = /\s/.test(trimmedText) ? trimmedText.match(EMBEDDED_ADDRESS_PATTERN) : null;
  return addresses?.length === 1 ? addresses[0] : trimmedText;
}

/** The http(s) URL that `text` means, with a lower-case scheme as iOS requires; otherwise null. */
export function normalizeLink(text: string): string | null {
  const trimmedText = extractAddress(text);
  const hasScheme = SCHEME_PATTERN.test(trimmedText);
  const address = hasScheme ? trimmedText : `https://${trimmedText}`;
  if (/\s/.test(address) || !URL.canParse(address)) return null;

  const { protocol, hostname, href } = new URL(address);
  const isWebAddress = hasScheme ? WEB_PROTOCOLS.includes(protocol) : hostname.includes('.');
  return isWebAddress ? href : null;
}
