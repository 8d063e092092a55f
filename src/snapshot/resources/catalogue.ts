import { fetchDisplays } from '@/home-assistant/displays';
import {
  domainOf,
  isEntityId,
  textAttribute,
  type EntityDisplay,
  type EntityState,
} from '@/home-assistant/entity';
import type { Session } from '@/home-assistant/session';
import { fetchStates, watchStates } from '@/home-assistant/states';
import { compact } from '@/libraries/es-toolkit';
import { remembered } from '@/remembered';
import type { Resource } from '../resource';
import { STRUCTURE_KEPT } from './registries';

type Filing = Partial<
  Pick<EntityDisplay, 'platform' | 'category' | 'hidden' | 'labels' | 'deviceId' | 'areaId'>
>;

/** What lists choose an entity by, all of which rarely changes. `areaId` is its own, and not its device's. */
export interface Listed extends Filing {
  id: string;
  domain: string;
  deviceClass?: string;
  /** It has coordinates. */
  isLocated?: boolean;
}

export function listedFrom(entity: EntityState, filing: Filing | null | undefined): Listed {
  return {
    id: entity.entityId,
    domain: domainOf(entity.entityId),
    deviceClass: textAttribute(entity, 'device_class') || undefined,
    isLocated: entity.attributes.latitude !== undefined || undefined,
    platform: filing?.platform,
    category: filing?.category,
    hidden: filing?.hidden,
    labels: filing?.labels?.length ? filing.labels : undefined,
    deviceId: filing?.deviceId,
    areaId: filing?.areaId,
  };
}

/** Widgets that are due together share a socket, and so one download. */
const underWay = new WeakMap<Session, Promise<Listed[]>>();

/** Every entity, in the server's order. Without it a count would be untrue, so it is vital. */
export const catalogue: Resource<Listed[]> = {
  key: 'catalogue',
  request: ['catalogue'],
  keep: STRUCTURE_KEPT,
  expectedRefusals: [],
  fetch: (source) =>
    remembered(underWay, source.session, () =>
      download(source.session, () => source.previous).finally(() => underWay.delete(source.session)),
    ),
};

async function download(session: Session, previous: () => Listed[] | undefined): Promise<Listed[]> {
  const [states, displays] = await Promise.all([fetchStates(session, 'all'), fetchDisplays(session, 'all')]);
  // If the server refuses the registry, what was hidden stays hidden.
  const filings = displays ?? new Map(previous()?.map((each) => [each.id, each]));
  return compact([...states.values()])
    .filter(({ entityId }) => isEntityId(entityId))
    .map((entity) => listedFrom(entity, filings.get(entity.entityId)));
}

/** The entities that a domain has just now, for one whose members come and go within minutes. */
export function presentIn(domain: string): Resource<string[]> {
  return {
    key: `present/${domain}`,
    request: ['present', domain],
    followsStates: true,
    fetch: async ({ session }) => [...(await fetchStates(session, { domain })).keys()],
    watch({ session, onValue }) {
      let present: Set<string> | undefined;
      return watchStates(session, { domain }, (changes) => {
        const isSame = present && [...changes].every(([id, state]) => present?.has(id) === !!state);
        present ??= new Set();
        changes.forEach((state, id) => (state ? present?.add(id) : present?.delete(id)));
        if (!isSame) onValue([...present]);
      });
    },
  };
}
