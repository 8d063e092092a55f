import { stateContent } from '@/entities/state-content';
import type { Surroundings } from '@/entities/surroundings';
import { capitalised } from '@/entities/words';
import type { EntityState } from '@/home-assistant/entity';

/** What `primary_info`, `secondary_info` or `content_info` asks for. */
export function infoText(
  s: Surroundings,
  entity: EntityState,
  info: string,
  texts: { name: string; state: string },
): string | undefined {
  if (info === 'name' || info === 'state') return texts[info];
  return /^last[-_]/.test(info) ? capitalised(stateContent(s, entity, info)) : undefined;
}
