/**
 * The origin of an address as people type or paste it, or undefined if it is none.
 * Without a scheme it is https: a token is never sent in the clear on a guess.
 */
export function parseAddress(typed: string): string | undefined {
  const text = typed.trim();
  try {
    const url = new URL(text.includes('://') ? text : `https://${text}`);
    const isWeb = url.protocol === 'http:' || url.protocol === 'https:';
    // In "home.example@other.example" the host is not the one that a reader sees first.
    const hasUser = url.username !== '' || url.password !== '';
    const isHost = /^(\[[\da-f:.]+\]|[\p{L}\d_-]+(\.[\p{L}\d_-]+)*\.?)$/iu.test(url.hostname);
    return isWeb && isHost && !hasUser ? url.origin.toLowerCase() : undefined;
  } catch {
    return undefined;
  }
}

/** Whether a token sent to this origin would cross a network unencrypted. */
export function travelsInClear(baseUrl: string): boolean {
  const { protocol, hostname } = new URL(baseUrl);
  return protocol === 'http:' && !/^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);
}
