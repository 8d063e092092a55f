import { afterAll, beforeAll, describe, inject, vi } from 'vitest';
import { DEMO_ACCOUNT } from '@/demo/address';
import { connect } from '@/home-assistant/connect';
import type { Command, Session } from '@/home-assistant/session';
import * as v from '@/libraries/valibot';
import { serveDemoHome } from '../../tools/demo-server';
import { NodeWebSocket } from '../../tools/demo-server/node-web-socket';
import { createTestHome } from '../../tools/demo-server/test-home';
import { fixClock } from '../../tools/test/fixed-clock';

// Connecting to an address touches no storage, whose native module Node cannot load.
vi.mock('@/platform/key-value', () => ({}));
vi.stubGlobal('WebSocket', NodeWebSocket);

const DEMO_ENTITIES = {
  light: 'light.floor_lamp',
  garageDoor: 'cover.garage_door',
  thermostat: 'climate.thermostat',
  thermometer: 'sensor.living_room_temperature',
  meter: 'sensor.grid_import_energy',
  door: 'binary_sensor.hall_motion',
  weather: 'weather.home',
  todo: 'todo.shopping_list',
  calendar: 'calendar.household',
  camera: 'camera.garden',
  counter: 'counter.coffees',
  timer: 'timer.oven',
  number: 'input_number.watering_time',
  select: 'input_select.house_mode',
};

const REAL_ENTITIES: typeof DEMO_ENTITIES = {
  light: 'light.living_room_rgbww_lights',
  garageDoor: 'cover.garage_door',
  thermostat: 'climate.heatpump',
  thermometer: 'sensor.living_room_temperature',
  meter: 'sensor.grid_import',
  door: 'binary_sensor.front_door',
  weather: 'weather.demo_weather_north',
  todo: 'todo.groceries',
  calendar: 'calendar.calendar_1',
  camera: 'camera.demo_camera_png',
  counter: 'counter.coffees',
  timer: 'timer.laundry',
  number: 'input_number.volume',
  select: 'input_select.house_mode',
};

export interface Server {
  url: string;
  token: string;
  session: Session;
  /** Entities that play the same part in both homes. */
  ids: typeof DEMO_ENTITIES;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- The tests are what checks each reply.
  ask(command: Command): Promise<any>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  firstEvent(command: Command): Promise<any>;
  /** The code with which the command is refused, if it is. */
  refusal(command: Command): Promise<string | undefined>;
}

/** Signed in as a user who is no admin, for the tests of the enclosing block. */
export function signedInTo(kind: 'demo' | 'real'): Server {
  const server: Server = {
    ids: kind === 'demo' ? DEMO_ENTITIES : REAL_ENTITIES,
    ask: (command) => server.session.command(command, v.unknown()),
    firstEvent: (command) => server.session.firstEvent(command, v.unknown()),
    refusal: (command) =>
      server.ask(command).then(
        () => undefined,
        (error) => error.code ?? String(error),
      ),
  } as Server;
  let stop: (() => Promise<void>) | undefined;

  if (kind === 'demo') beforeAll(fixClock);
  beforeAll(async () => {
    if (kind === 'demo') {
      const { url, close } = await serveDemoHome(createTestHome());
      Object.assign(server, { url, token: DEMO_ACCOUNT.token });
      stop = close;
    } else {
      const { url, userToken } = inject('homeAssistant');
      Object.assign(server, { url, token: userToken });
    }
    server.session = await connect(server.url, { token: server.token });
  });
  afterAll(async () => {
    server.session?.close();
    await stop?.();
  });
  return server;
}

export function onBothServers(tests: (server: Server) => void): void {
  describe('the demo home', () => tests(signedInTo('demo')));
  describe('real Home Assistant', () => tests(signedInTo('real')));
}

export const hoursAgo = (hours: number): string => new Date(Date.now() - hours * 3_600_000).toISOString();
