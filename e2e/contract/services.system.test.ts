import { expect, onTestFinished, test } from 'vitest';
import * as v from '@/libraries/valibot';
import { onBothServers } from './servers';

onBothServers((server) => {
  const { light, garageDoor, thermostat, counter, timer, number, select } = server.ids;

  function callOf(action, entity_id, service_data = {}) {
    const [domain, service] = action.split('.');
    return {
      type: 'call_service',
      domain,
      service,
      service_data,
      ...(entity_id && { target: { entity_id } }),
    };
  }
  const call = (...parameters) => server.ask(callOf(...parameters));
  const read = async (id) =>
    (await server.firstEvent({ type: 'subscribe_entities', entity_ids: [id] })).a[id];

  test('a call’s reply holds no state, which comes as a difference', async () => {
    onTestFinished(() => call('light.turn_on', light));
    await call('light.turn_off', light);
    expect(await read(light)).toMatchObject({ s: 'off', a: { brightness: null, color_mode: null } });
    const events = [];
    await server.session.subscribe({ type: 'subscribe_entities', entity_ids: [light] }, v.any(), (event) =>
      events.push(event),
    );

    const reply = await call('light.turn_on', light, { brightness_pct: 40 });
    await call('light.turn_on', light, { brightness: 180 });

    expect(Object.keys(reply)).toEqual(['context']);
    await expect.poll(() => events).toHaveLength(3);
    const [switched, dimmed] = events.slice(1).map(({ c }) => c[light]['+']);
    expect(switched).toMatchObject({ s: 'on', lc: expect.any(Number), a: { brightness: 102 } });
    expect(dimmed).toEqual({ lu: expect.any(Number), c: expect.anything(), a: { brightness: 180 } });
  });

  test('helpers keep their values', async () => {
    const [count, value, option] = await Promise.all([counter, number, select].map(read));
    onTestFinished(async () => {
      await call('counter.set_value', counter, { value: count.s });
      await call('input_number.set_value', number, { value: value.s });
      await call('input_select.select_option', select, { option: option.s });
    });
    await call('counter.set_value', counter, { value: 1 });
    await call('counter.increment', counter);
    await call('input_number.set_value', number, { value: 35 });
    await call('input_number.increment', number);
    await call('input_select.select_option', select, { option: 'Evening' });
    await call('input_select.select_previous', select);
    expect(await Promise.all([counter, number, select].map(read))).toMatchObject([
      { s: '2' },
      { s: '40.0' },
      { s: 'Day' },
    ]);
  });

  test('a timer has a finishing time only while it runs', async () => {
    await call('timer.start', timer);
    expect(await read(timer)).toMatchObject({
      s: 'active',
      a: { remaining: '0:45:00', finishes_at: expect.any(String) },
    });
    await call('timer.cancel', timer);
    const { s, a } = await read(timer);
    expect([s, a.finishes_at, a.remaining]).toEqual(['idle', undefined, undefined]);
  });

  test.each([
    ['an unknown service', 'not_found', callOf('light.explode', light)],
    ['a missing entity', undefined, callOf('light.turn_on', 'light.missing')],
    ['no target', 'invalid_format', callOf('light.turn_on')],
    ['a malformed target', 'invalid_format', callOf('light.turn_on', 'not an id')],
    ['unknown data', 'invalid_format', callOf('light.turn_on', light, { sparkle: true })],
    ['missing data', 'invalid_format', callOf('cover.set_cover_position', garageDoor)],
    [
      'a missing feature',
      'service_validation_error',
      callOf('cover.set_cover_position', garageDoor, { position: 5 }),
    ],
    [
      'a target out of range',
      'service_validation_error',
      callOf('climate.set_temperature', thermostat, { temperature: 900 }),
    ],
    [
      'an unknown option',
      'service_validation_error',
      callOf('input_select.select_option', select, { option: 'Noon' }),
    ],
  ])('a call with %s gives the error %s', async (_, code, command) => {
    expect(await server.refusal(command)).toBe(code);
  });
});
