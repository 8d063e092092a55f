import { actionControl, type Control } from '@/entities/actions';
import type { Surroundings } from '@/entities/surroundings';

/** A link can be a page of the server, a web address, mail or a call, and never a script. */
export function linkControl(s: Surroundings, href: string, name: string): Control | undefined {
  const address = href.trim();
  if (/^(https?|mailto|tel):/i.test(address)) {
    return actionControl(s, { action: 'url', url_path: address }, undefined, name);
  }
  if (/^([^/?#]*:|[/\\]{2})/.test(address)) return undefined;
  return actionControl(s, { action: 'navigate', navigation_path: address }, undefined, name);
}
