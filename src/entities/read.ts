import { domainOf, isEntityId, type EntityState } from '@/home-assistant/entity';
import { domainIcons } from '@/snapshot/resources/icons';
import { serverLanguage, translations } from '@/snapshot/resources/translations';
import type { Environment } from './environment';

/**
 * An entity that is about to be shown. Its words and icons are declared along with it, which saves
 * a round trip and has them at hand for whichever state a tap leads to.
 */
export function readEntity({ home, locale }: Environment, entityId: string): EntityState | undefined {
  if (!isEntityId(entityId)) return undefined;
  home.display(entityId);
  home.read(translations(serverLanguage(locale), 'entity_component', domainOf(entityId)));
  home.read(domainIcons(domainOf(entityId)));
  return home.state(entityId);
}
