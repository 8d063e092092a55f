import { expect, onTestFinished, test, vi } from 'vitest';
import { HOUR, lastHours } from '@/time';
import { resourceFor } from './requests';
import { dashboardConfig, frontendData, panels } from './resources/dashboards';
import { entityHistory } from './resources/history';
import { areaRegistry, deviceRegistry, floorRegistry, labelRegistry } from './resources/registries';
import { currentUser, serverConfig } from './resources/server';
import { statistics } from './resources/statistics';
import { statisticMetadata } from './resources/statistics-metadata';
import { templateRendering } from './resources/template';
import { serverThemes } from './resources/themes';
import { todoItems } from './resources/todo';

const resourcesAt = (now) => [
  ...[panels, serverThemes, serverConfig, currentUser],
  ...[areaRegistry, deviceRegistry, floorRegistry, labelRegistry],
  dashboardConfig('lovelace'),
  frontendData('system', 'core'),
  templateRendering('{{ a }}', { a: [1] }),
  todoItems('todo.shopping'),
  statisticMetadata('sensor.meter'),
  entityHistory('sensor.meter', { name: 'that-day', start: 0, end: 24 * HOUR }),
  entityHistory('climate.hall', lastHours(now, 1.5), ['temperature']),
  statistics('sensor.meter', { range: lastHours(now, 48), period: 'hour', types: ['mean'] }),
  statistics('sensor.meter', {
    range: { ...lastHours(now, 48), name: 'before' },
    period: 'day',
    types: ['change'],
    units: { energy: 'Wh' },
  }),
];

async function commandsOf({ key, fetch }, now) {
  const sent = [];
  const send = (command) => new Promise(() => sent.push(command));
  void fetch({ session: { command: send, subscribe: send }, now });
  await new Promise(setImmediate);
  expect(sent).not.toEqual([]);
  return { key, sent };
}

test('a request that was stored hours ago asks for just what its card would ask for now', async () => {
  const now = Date.now();
  vi.useFakeTimers({ now, toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const stored = JSON.parse(JSON.stringify(resourcesAt(now - 5 * HOUR).map(({ request }) => request)));
  const asked = (resources) => Promise.all(resources.map((each) => commandsOf(each, now)));
  expect(await asked(stored.map(resourceFor))).toEqual(await asked(resourcesAt(now)));
});
