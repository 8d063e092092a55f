import { actionControl, type Control } from '@/entities/actions';
import type { Environment } from '@/entities/environment';

/** A link can be a page of the server, a web address, mail or a call, and never a script. */
export function linkControl(env: Environment, href: string, name: string): Control | undefined {
  const address = href.trim();
  if (/^(https?|mailto|tel):/i.test(address)) {
    return actionControl(env, { action: 'url', url_path: address }, undefined, name);
  }
  if (/^([^/?#]*:|[/\\]{2})/.test(address)) return undefined;
  return actionControl(env, { action: 'navigate', navigation_path: address }, undefined, name);
}
