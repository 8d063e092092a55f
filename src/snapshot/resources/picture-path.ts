const MEDIA_SOURCE = 'media-source://';
const ORIGIN = /^https?:\/\/[^/?#]+/i;
/** These rotate, and one that has lapsed is a failed sign-in. The account's own token goes in their place. */
const SIGNATURE = /^(token|access_token|authSig)=/;

export function isMediaSource(path: string): boolean {
  return path.startsWith(MEDIA_SOURCE);
}

/**
 * A picture's address as a path on the server or a media source id, without any signature.
 * Undefined for whatever lies elsewhere.
 */
export function picturePath(address: string, baseUrl?: string): string | undefined {
  const written = address.trim();
  if (isMediaSource(written)) return written;
  const origin = ORIGIN.exec(written)?.[0];
  if (origin && origin.toLowerCase() !== baseUrl) return undefined;
  const relative = written.slice(origin?.length ?? 0).replace(/#.*/s, '');
  // A browser reads a backslash as a slash, and two slashes as the start of another host.
  if (!relative || /^([a-z][\w+.-]*:|\\|\/[/\\])|\{[{%]|\[\[\[|\p{Cc}/iu.test(relative)) return undefined;
  const [, path = '', query = ''] = /^\/?([^?]*)\??(.*)$/s.exec(relative) ?? [];
  const kept = query.split('&').filter((pair) => pair && !SIGNATURE.test(pair));
  return `/${path}${kept.length > 0 ? `?${kept.join('&')}` : ''}`;
}
