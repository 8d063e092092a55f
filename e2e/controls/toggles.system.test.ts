import { beforeEach, describe, expect, test } from 'vitest';
import { directedAction, toggleAction } from '@/entities/toggle';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import type { CallTap, ServiceCall } from '@/scene/tap';
import { OLDEST_VERSION, PINNED_VERSION } from '../../tools/home-assistant/version';
import { setUpOwnServer } from '../setup/own-server';

interface Probe {
  /** Those that it has been through, the present one last. */
  states: string[];
  features?: number;
  position?: number;
}

const featureSets = (bits: number[]): number[] =>
  bits.reduce((sets, bit) => sets.flatMap((set) => [set, set | bit]), [0]);

const probesIn = (states: string, ...bits: number[]): Probe[] =>
  [...states.split(' '), 'unknown'].flatMap((state) =>
    featureSets(bits).map((features) => ({ states: [state], features })),
  );

const JOURNEYS: [states: string, position: number, needsStop?: true][] = [
  ['closing closed', 0],
  ['opening open', 100],
  ['closed opening', 30],
  ['open closing', 70],
  ['opening open', 30, true],
  ['closing open', 70, true],
  ['opening unknown', 50],
  ['closing unknown', 50],
];
const [POSITION, STOP] = [4, 8];

/** Only one that can be stopped, or sent to a position, comes to rest on the way. */
const MOTORS: Probe[] = JOURNEYS.flatMap(([states, position, needsStop]) =>
  featureSets([1, 2, POSITION, STOP])
    .filter((features) => !needsStop || features & (POSITION | STOP))
    .map((features) => ({
      states: states.split(' '),
      features,
      position: features & POSITION ? position : undefined,
    })),
);

const PROBES: Record<string, Probe[]> = {
  camera: probesIn('idle streaming', 1).filter(({ states }) => states[0] !== 'unknown'),
  climate: probesIn('off heat cool auto', 128, 256),
  cover: MOTORS,
  fan: probesIn('off on', 16, 32),
  humidifier: probesIn('off on'),
  light: probesIn('off on'),
  lock: probesIn('locked unlocked locking unlocking jammed open'),
  media_player: probesIn('off on idle playing paused buffering standby', 128, 256),
  remote: probesIn('off on'),
  siren: probesIn('off on', 1, 2),
  switch: probesIn('off on'),
  vacuum: probesIn('docked cleaning', 1, 2),
  valve: MOTORS,
  water_heater: probesIn('off eco', 8),
};

const SWITCHES: Record<string, [on: string, off: string]> = {
  lock: ['unlock', 'lock'],
  button: ['press', 'press'],
  input_button: ['press', 'press'],
  scene: ['turn_on', 'turn_on'],
};

const callOn = (entityId: string, domain: string, service: string): CallTap => ({
  kind: 'call',
  domain,
  service,
  target: { entity_id: entityId },
});

describe.each([PINNED_VERSION, OLDEST_VERSION])('on Home Assistant %s', (version) => {
  const server = setUpOwnServer({ version, scripts: { waits: { sequence: [{ delay: 3600 }] } } });
  let services: Record<string, object | undefined> | undefined;
  let made = 0;
  // A probe can bring its domain's services with it.
  beforeEach(() => void (services = undefined));

  /** The domain's own service, and where it has none, the way that a dashboard takes from the state. */
  async function serverToggle({ entityId, state }: EntityState): Promise<CallTap> {
    services ??= await server.admin.command<typeof services & object>({ type: 'get_services' });
    const domain = domainOf(entityId);
    if ('toggle' in (services[domain] ?? {})) return callOn(entityId, domain, 'toggle');
    const [on, off] = SWITCHES[domain] ?? ['turn_on', 'turn_off'];
    const service = ['off', 'closed', 'locked'].includes(state) ? on : off;
    return callOn(entityId, domain === 'group' ? 'homeassistant' : domain, service);
  }

  async function read(entityId: string): Promise<EntityState> {
    const { state, attributes } = await server.admin.state(entityId);
    return { entityId, state, attributes, lastChanged: '', lastUpdated: '' };
  }

  async function add(domain: string, probe: Probe): Promise<string> {
    const id = `${domain}.probe_${(made += 1)}`;
    await server.admin.callService('test_home', 'add_probe', { id, ...probe });
    return id;
  }

  /** Says whether the server took it. */
  function send({ domain, service, data, target }: ServiceCall): Promise<boolean> {
    return server.admin.callService(domain, service, { ...data, ...target }).then(
      () => true,
      () => false,
    );
  }

  type Toggler = (entity: EntityState) => ServiceCall | undefined | Promise<ServiceCall>;

  /** `make` gives the entity to toggle, and then those whose fate counts. */
  async function fate(make: () => Promise<string[]>, toggler: Toggler) {
    const ids = await make();
    const call = await toggler(await read(ids[0]!));
    const isTaken = call && (await send(call));
    const ends = await Promise.all(ids.map(read));
    return { isTaken, ends: ends.map(({ state, attributes }) => [state, attributes.orders ?? []]) };
  }

  async function compare(name: string, make: () => Promise<string[]>): Promise<void> {
    const untouched = await fate(make, () => undefined);
    const theirs = await fate(make, serverToggle);
    const ours = await fate(make, (entity) => toggleAction(entity)?.tap);
    const doesNothing = JSON.stringify(theirs.ends) === JSON.stringify(untouched.ends);
    expect.soft(ours, name).toEqual({ ends: theirs.ends, isTaken: doesNothing ? undefined : true });

    for (const isGeneric of [false, true]) {
      const configured = ({ entityId }: EntityState): CallTap =>
        callOn(entityId, isGeneric ? 'homeassistant' : domainOf(entityId), 'toggle');
      const directed: Toggler = (entity) =>
        directedAction(configured(entity), entity)?.tap ?? configured(entity);
      expect.soft(await fate(make, directed), `${name}, configured`).toEqual(await fate(make, configured));
    }
  }

  test('every domain that the server can toggle is tried', async () => {
    const all = await server.admin.command<Record<string, object>>({ type: 'get_services' });
    const untried = Object.keys(all).filter((domain) => 'toggle' in all[domain]! && !PROBES[domain]);
    expect(untried.sort()).toEqual(['automation', 'homeassistant', 'input_boolean', 'script']);
  });

  test.each(Object.entries(PROBES))(
    "a %s ends as the server's toggle leaves it, in each state and with each set of features",
    async (domain, probes) => {
      for (const probe of probes) {
        const shown = await read(await add(domain, probe));
        expect(shown.state).toBe(probe.states.at(-1));
        await compare(JSON.stringify(probe), async () => [await add(domain, probe)]);
      }
    },
  );

  test.each(['input_boolean.guest_mode', 'automation.doorbell_lights', 'script.waits'])(
    'so does %s',
    async (entityId) => {
      for (const service of ['turn_on', 'turn_off'])
        await compare(service, async () => {
          // The oldest release does not answer a start of a script that is running.
          for (const each of ['turn_off', service])
            await server.admin.callService(domainOf(entityId), each, { entity_id: entityId });
          return [entityId];
        });
    },
  );

  test.each([
    'light:off light:off',
    'light:on light:off',
    'light:unknown switch:unknown',
    'cover:closed cover:closed',
    'cover:open cover:closed',
    'lock:locked lock:locked',
    'lock:unlocked lock:locked',
    'lock:locked cover:open',
    'light:off cover:closed',
  ])('so does a group of %s', async (members) => {
    await compare(members, async () => {
      const entities = [];
      for (const [domain, state] of members.split(' ').map((member) => member.split(':')))
        entities.push(await add(domain!, { states: [state!], features: domain === 'cover' ? 3 : 0 }));
      const object_id = `probe_${(made += 1)}`;
      await server.admin.callService('group', 'set', { object_id, entities });
      return [`group.${object_id}`, ...entities];
    });
  });

  test.each([
    'button.push',
    'input_button.doorbell',
    'scene.movie_night',
    'sensor.lights_on',
    'timer.laundry',
  ])("%s gets the dashboard's own call, if the server takes that", async (entityId) => {
    const entity = await read(entityId);
    const theirs = await serverToggle(entity);
    const ours = toggleAction(entity)?.tap;
    expect(ours && { ...ours, expect: undefined }).toEqual((await send(theirs)) ? theirs : undefined);
  });
});
