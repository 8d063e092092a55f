import type { RawConfig } from '@/cards/core/card';
import { membersOf } from '@/cards/custom/shared/entity-lists';
import type { Environment } from '@/entities/environment';
import { everyListed, inDomain, outlineOf, statesOf, type Listed } from '@/entities/inventory';
import { isEntityId, type EntityDisplay, type EntityState } from '@/home-assistant/entity';
import { once } from '@/libraries/es-toolkit';
import { chosenValue } from './matcher';
import { filterTest, settledPart } from './rules';

/** The entities that a filter lets in. One that names an entity or a group needs no catalogue. */
export function included(filter: RawConfig, env: Environment): EntityState[] {
  const { home } = env;
  const test = filterTest(filter, env);
  const [entityId, group] = [chosenValue(filter.entity_id), chosenValue(filter.group)];
  const named = isEntityId(entityId) ? [entityId] : isEntityId(group) && membersOf(group, env);
  // Groups hide their members on purpose, and such a filter asks for exactly those.
  const candidates = named
    ? named.flatMap((id) => home.state(id) ?? [])
    : statesOf(
        home,
        mayPass(filter, env).filter(({ hidden }) => !hidden || 'hidden_by' in filter),
      );
  return candidates.filter(test);
}

/** Those that could pass, whatever their states. */
function mayPass(filter: RawConfig, env: Environment): Listed[] {
  const settled = settledPart(filter);
  const { domain } = settled ?? {};
  const all =
    typeof domain === 'string' && /^\w+$/.test(domain) ? inDomain(env.home, domain) : everyListed(env.home);
  if (!settled) return all;
  const byId = once(() => new Map(all.map((each) => [each.id, each])));
  // The catalogue answers for the registry, so that no entry is fetched for an entity that is turned away.
  function display(entityId: string): EntityDisplay | undefined {
    const { platform, category, hidden, labels, deviceId, areaId } = byId().get(entityId) ?? {};
    if (platform === undefined) return undefined;
    return {
      entityId,
      platform,
      category,
      hidden,
      labels,
      deviceId,
      areaId,
      name: null,
      icon: null,
      displayPrecision: null,
    };
  }
  const test = filterTest(settled, { ...env, home: { ...env.home, display } });
  return all.filter((each) => test(outlineOf(each)));
}

export function withoutExcluded(entries: RawConfig[], filters: RawConfig[], env: Environment): RawConfig[] {
  const tests = filters.map((filter) => filterTest(filter, env));
  return entries.filter(({ entity: id }) => {
    const entity = tests.length > 0 && isEntityId(id) ? env.home.state(id) : undefined;
    return !entity || !tests.some((test) => test(entity));
  });
}
