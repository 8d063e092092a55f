import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sliderStops } from '@/cards/kit/controls/slider-stops';
import { cardKind } from '@/cards/registry';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';
import { rect } from '@/scene/shapes';
import { textsOf } from '@/scene/transform';
import { entityOptions } from '@/snapshot/resources/entity-options';
import { areaRegistry } from '@/snapshot/resources/registries';
import { serverConfig } from '@/snapshot/resources/server';
import { controlFeatures } from './control-features';
import { drawFeature } from './draw-feature';

const draw = (config, entity, contents = {}, width = 340) =>
  drawFeature(
    config,
    { context: testContext({ entities: [entity], ...contents }), entity, color: '#ff0000' },
    rect(0, 0, width, 42),
  );
const taps = (nodes) => nodesOf(nodes, 'tap').map((area) => area.tap);
const services = (nodes) => taps(nodes).map((tap) => (tap.kind === 'call' ? tap.service : tap.kind));

const LISTS =
  'options hvac_modes fan_modes preset_modes swing_modes swing_horizontal_modes available_modes operation_list effect_list source_list sound_mode_list fan_speed_list';
const capable = (domain, state = 'on') =>
  testEntity(`${domain}.thing`, state, {
    supported_features: 2 ** 20 - 1,
    supported_color_modes: ['color_temp', 'hs'],
    temperature: 20,
    humidity: 40,
    volume_level: 0.3,
    ...Object.fromEntries(LISTS.split(' ').map((list) => [list, ['off', 'heat', 'a rather long option']])),
  });
const presets = { resources: [[entityOptions('timer.thing'), { presets: [90] }]] };
const types = Object.entries(controlFeatures).map(([type, { domains }]) => [type, domains[0]]);

test.each(types)('%s acts, but not while unavailable, nor for another domain', (type, domain) => {
  expect(taps(draw({ type }, capable(domain), presets))).not.toEqual([]);
  expect(taps(draw({ type }, capable(domain, 'unavailable'), presets))).toEqual([]);
  expect(draw({ type }, capable('sensor'))).toEqual([]);
});

test.each(['light-brightness', 'toggle', 'climate-hvac-modes', 'target-temperature'])(
  'a pending %s is outlined',
  (type) => {
    const entity = capable(controlFeatures[type].domains[0], type === 'climate-hvac-modes' ? 'heat' : 'on');
    entity.attributes.brightness = 100;
    const outlines = (pending) =>
      nodesOf(draw({ type }, entity, { pending }), 'box').filter((box) => box.border).length;
    expect([outlines([]), outlines([entity.entityId])]).toEqual([0, 1]);
  },
);

test('an unknown feature opens the server', () => {
  expect(taps(draw({ type: 'custom:dial' }, capable('light')))).toEqual([
    { kind: 'open', entityId: 'light.thing' },
  ]);
});

test.each([
  ['docked', 8192 | 4 | 16, ['start', 'return_to_base']],
  ['cleaning', 8192 | 4 | 16, ['pause', 'return_to_base']],
  ['returning', 8192 | 4 | 16, ['start', 'refresh']],
  ['cleaning', 8192, ['refresh']],
  ['docked', 0, []],
])('a vacuum that is %s with features %i offers %j', (state, supported_features, expected) => {
  const vacuum = testEntity('vacuum.thing', state, { supported_features });
  expect(services(draw({ type: 'vacuum-commands' }, vacuum))).toEqual(expected);
});

const thermostat = (attributes, temperatureUnit = '°C') =>
  draw(
    { type: 'target-temperature' },
    testEntity('climate.thing', 'heat', { supported_features: 3, min_temp: 7, max_temp: 90, ...attributes }),
    { resources: [[serverConfig, { temperatureUnit }]] },
  );

test.each([
  [undefined, '°C', 0.5, '21.0 °C'],
  [undefined, '°F', 1, '21 °F'],
  [0.1, '°F', 0.1, '21.0 °F'],
  [0, '°C', 0.5, '21.0 °C'],
])('a thermostat with step %s in %s steps by %d', (target_temp_step, unit, by, shown) => {
  const nodes = thermostat({ temperature: 21, target_temp_step }, unit);
  expect([taps(nodes).map((tap) => tap.by), textsOf(nodes)]).toEqual([[-by, by], [shown]]);
});

test('the ends of a range bound each other, and travel together', () => {
  const [low, , high] = taps(thermostat({ temperature: null, target_temp_low: 19, target_temp_high: 23 }));
  expect(low).toMatchObject({ min: 7, max: 23, alongside: ['target_temp_high'] });
  expect(high).toMatchObject({ min: 19, max: 90, alongside: ['target_temp_low'] });
});

test('a null target is not guessed at', () => {
  const nodes = thermostat({ temperature: null });
  expect([services(nodes), textsOf(nodes)]).toEqual([['open', 'open'], ['—']]);
});

test('a narrow volume slider steps, so that no tap jumps to full volume', () => {
  const nodes = draw({ type: 'media-player-volume-slider' }, capable('media_player'), {}, 154);
  expect(services(nodes)).toEqual(['step', 'step', 'volume_mute']);
});

test('alarm modes that do not fit are not cycled through', () => {
  expect(services(draw({ type: 'alarm-modes' }, capable('alarm_control_panel'), {}, 154))).toEqual(['open']);
});

test("an area's button switches its shown, reachable lights", () => {
  const states = { on: 'on', off: 'off', gone: 'unavailable', hidden: 'on', excluded: 'on', elsewhere: 'on' };
  const entities = Object.entries(states).map(([name, state]) => testEntity(`light.${name}`, state));
  const displays = entities.map(({ entityId }) => ({
    entityId,
    areaId: entityId === 'light.elsewhere' ? 'hall' : 'den',
    hidden: entityId === 'light.hidden',
  }));
  const context = testContext({
    entities,
    displays,
    resources: [[areaRegistry, [{ id: 'den', name: 'Den' }]]],
  });
  const host = { context, areaId: 'den', excludedEntities: ['light.excluded'], color: '#ff0000' };
  expect(nodesOf(drawFeature({ type: 'area-controls' }, host, rect(0, 0, 154, 42)), 'tap')).toMatchObject([
    {
      label: 'Turn off the lights in Den',
      tap: { service: 'turn_off', target: { entity_id: ['light.on', 'light.off'] } },
    },
  ]);
  expect(
    nodesOf(drawFeature({ type: 'area-controls' }, { ...host, inline: true }, rect(0, 0, 154, 36)), 'box'),
  ).toMatchObject([{ x: 106, width: 48, fill: expect.stringMatching(/^#.{6}33$/) }]);
});

test("a slider's stops rise on its steps, fit its zones and end at its maximum", () => {
  const scales = fc.record({
    min: fc.integer({ min: -50, max: 50 }),
    steps: fc.integer({ min: 1, max: 500 }),
    step: fc.constantFrom(0.01, 0.1, 0.5, 1, 5),
    skipsMin: fc.boolean(),
  });
  fc.assert(
    fc.property(scales, fc.integer({ min: 1, max: 15 }), ({ min, steps, step, skipsMin }, zones) => {
      const max = Number((min + steps * step).toFixed(2));
      const stops = sliderStops({ min, max, step, skipsMin }, zones);
      expect(stops.length).toBeLessThanOrEqual(zones);
      expect(stops.at(-1)).toBe(max);
      expect(stops).toEqual([...new Set(stops)].sort((one, other) => one - other));
      for (const stop of stops) expect((stop - min) / step).toBeCloseTo(Math.round((stop - min) / step));
    }),
    { seed: 1 },
  );
});

function expectSound(nodes) {
  const areas = nodesOf(nodes, 'tap');
  const shared = (a, b, start, size) =>
    Math.min(a[start] + a[size], b[start] + b[size]) - Math.max(a[start], b[start]);
  areas.forEach((later, at) => {
    expect(later.label).not.toBe('');
    for (const earlier of areas.slice(0, at)) {
      const [across, down] = [shared(earlier, later, 'x', 'width'), shared(earlier, later, 'y', 'height')];
      const isNested = across > later.width - 0.01 && down > later.height - 0.01;
      expect(isNested || across < 0.01 || down < 0.01, `${later.label} over ${earlier.label}`).toBe(true);
    }
  });
  expect(JSON.stringify(nodes)).not.toMatch(/"(x|y|width|height)":null|"(width|height)":-|NaN/);
}

test("at any width, a feature's tap areas are labelled and clear of each other", () => {
  fc.assert(
    fc.property(fc.constantFrom(...types), fc.integer({ min: 0, max: 600 }), ([type, domain], width) =>
      expectSound(draw({ type }, capable(domain), presets, width)),
    ),
    { seed: 1, numRuns: 400 },
  );
});

test.each([
  ['alarm-panel', 'alarm_control_panel'],
  ['button', 'switch'],
  ['humidifier', 'humidifier'],
  ['light', 'light'],
  ['media-control', 'media_player'],
  ['thermostat', 'climate'],
])('at any size and state, the %s card has sound tap areas', (type, domain) => {
  const states = fc.constantFrom('on', 'off', 'playing', 'disarmed', 'unknown', 'unavailable');
  fc.assert(
    fc.property(
      states,
      fc.integer({ min: 50, max: 600 }),
      fc.integer({ min: 40, max: 500 }),
      (state, width, height) => {
        const config = { entity: `${domain}.thing`, features: [{ type: 'climate-hvac-modes' }] };
        const nodes = drawCard(
          cardKind(type)(config, testContext({ entities: [capable(domain, state)] })),
          width,
          height,
        );
        expectSound(nodes);
        if (state === 'unavailable') expect(services(nodes)).toEqual(['open']);
      },
    ),
    { seed: 1 },
  );
});

test("a feature's tap areas are a finger wide wherever there is room for three fingers", () => {
  fc.assert(
    fc.property(fc.constantFrom(...types), fc.integer({ min: 112, max: 600 }), ([type, domain], width) => {
      const areas = nodesOf(draw({ type }, capable(domain), presets, width), 'tap');
      expect(areas.filter((area) => area.width < 39.5)).toEqual([]);
    }),
    { seed: 1, numRuns: 600 },
  );
});

test.each([
  [['off', 'heat', 'cool', 'auto'], 4],
  [['off', 'heat', 'cool', 'auto', 'dry'], 2],
])('a half-width tile offers the modes %j in %i tap areas of a finger each', (hvac_modes, count) => {
  const climate = testEntity('climate.thing', 'heat', { hvac_modes });
  const areas = nodesOf(draw({ type: 'climate-hvac-modes' }, climate, {}, 154), 'tap');
  expect(areas.map(({ width }) => width >= 40)).toEqual(Array(count).fill(true));
});

test('a row without room for all its buttons keeps the main ones, and leads to the server for the rest', () => {
  const commands = ['start_pause', 'stop', 'locate', 'clean_spot', 'return_home'];
  const nodes = draw({ type: 'vacuum-commands', commands }, capable('vacuum', 'cleaning'), {}, 154);
  expect(services(nodes)).toEqual(['pause', 'stop', 'return_to_base', 'open']);
});

test('segments share one size of text', () => {
  const texts = nodesOf(draw({ type: 'cover-position-favorite' }, capable('cover', 'open'), {}, 154), 'text');
  expect(texts.map(({ text }) => text)).toEqual(['0%', '25%', '75%', '100%']);
  expect(new Set(texts.map(({ size }) => size)).size).toBe(1);
});

test.each([
  [340, 20, 100],
  [154, 20, 25],
  [154, 75, 100],
  [154, 100, 25],
])(
  'at %i dp, a colour feature with both axes offers hues, and after saturation %i offers %i',
  (width, saturation, offered) => {
    const light = capable('light');
    Object.assign(light.attributes, { color_mode: 'hs', hs_color: [10, saturation] });
    const nodes = draw({ type: 'light-color', controls: 'hue_saturation' }, light, {}, width);
    expectSound(nodes);
    expect(taps(nodes).map((tap) => tap.data.hs_color)).toEqual(
      expect.arrayContaining([
        [300, saturation],
        [10, offered],
      ]),
    );
  },
);
