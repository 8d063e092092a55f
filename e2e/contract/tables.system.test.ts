import { expect, test } from 'vitest';
import { signedInTo } from './servers';
import { deviceKinds } from '@/demo/devices';

const demo = signedInTo('demo');
const real = signedInTo('real');

test('the demo home offers no service that the real server lacks', async () => {
  const services = await real.ask({ type: 'get_services' });
  const offered = Object.entries(deviceKinds)
    .filter(([domain]) => domain in services)
    .flatMap(([domain, kind]) => Object.keys(kind.services ?? {}).map((name) => [domain, name]));
  expect(offered.length).toBeGreaterThan(100);
  expect(offered.filter(([domain, name]) => !services[domain][name])).toEqual([]);
});

test('the demo home words states as the real server does', async () => {
  const command = { type: 'frontend/get_translations', language: 'en', category: 'entity_component' };
  const [{ resources: ours }, { resources: theirs }] = await Promise.all([
    demo.ask(command),
    real.ask(command),
  ]);
  const shared = Object.keys(ours).filter((key) => key.includes('.state.') && key in theirs);
  expect(shared.length).toBeGreaterThan(150);
  expect(
    shared.filter((key) => ours[key] !== theirs[key]).map((key) => [key, ours[key], theirs[key]]),
  ).toEqual([]);
});
