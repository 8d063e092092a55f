import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testEntity, testHome } from '@/cards/testing';
import { rect } from '@/scene/shapes';
import type { StepTap } from '@/scene/tap';
import { entitiesIn } from '@/snapshot/resources/target';
import { contains, overlaps } from '../tree/areas';
import { expectationsOf } from './expectations';
import { riskOf } from './risk';
import { sheetClearOf } from './sheet-layout';
import { testCall as call } from './testing';
import { verdictOn } from './verdict';

const holding = (entityId: string, ...entity_id: string[]) => testEntity(entityId, 'off', { entity_id });
const home = testHome({
  entities: [
    testEntity('cover.garage', 'closed', { device_class: 'garage' }),
    testEntity('cover.blind', 'closed', { device_class: 'blind' }),
    testEntity('lock.plain', 'locked'),
    testEntity('lock.coded', 'locked', { code_format: '\\d{4}' }),
    testEntity('alarm_control_panel.home', 'disarmed', { code_format: 'number', code_arm_required: false }),
    ...['armed_away', 'arming', 'pending', 'triggered'].map((state) =>
      testEntity(`alarm_control_panel.${state}`, state),
    ),
    testEntity('cover.relay', 'closed'),
    holding('cover.blinds', 'cover.blind'),
    testEntity('siren.yard', 'off'),
    testEntity('script.any', 'off'),
    testEntity('light.gone', 'unavailable'),
    testEntity('cover.lost_group', 'unavailable'),
    testEntity('scene.secret', 'unknown'),
    testEntity('scene.hue', 'unknown'),
    holding('cover.all', 'cover.blind', 'cover.garage'),
    holding('group.loop', 'group.loop', 'light.any'),
    holding('group.outer', 'group.inner'),
    holding('group.inner', 'siren.yard'),
    holding('scene.evening', 'light.any', 'cover.blind'),
    holding('scene.arrive', 'light.any', 'lock.coded'),
  ],
  displays: [
    { entityId: 'scene.hue', platform: 'hue' },
    { entityId: 'cover.lost_group', platform: 'group' },
  ],
  resources: [
    [entitiesIn({ area_id: ['hall'] }), ['alarm_control_panel.home']],
    [entitiesIn({ floor_id: ['ground'] }), ['cover.garage', 'light.any']],
    [entitiesIn({ device_id: ['blind'] }), ['cover.blind', 'lock.plain']],
  ],
});

test.each([
  ['none', call('light.turn_on', 'all')],
  ['none', call('cover.open_cover', 'cover.blind')],
  ['none', call('cover.close_cover', 'cover.garage')],
  ['none', call('cover.set_cover_position', 'cover.garage', { position: 0 })],
  ['none', call('cover.open_cover', { device_id: 'blind' })],
  ['none', call('lock.lock', 'lock.plain')],
  ['none', call('alarm_control_panel.alarm_arm_away', 'alarm_control_panel.home')],
  ['none', call('homeassistant.turn_on', 'group.loop')],
  ['none', call('scene.turn_on', 'scene.evening')],
  ['none', call('scene.turn_on', 'scene.hue')],
  ['none', call('cover.close_cover', 'cover.relay')],
  ['none', call('cover.open_cover', 'cover.blinds')],
  ['risky', call('cover.open_cover', 'cover.relay')],
  ['risky', call('homeassistant.toggle', 'cover.relay')],
  ['risky', call('alarm_control_panel.alarm_arm_home', 'alarm_control_panel.armed_away')],
  ['risky', call('alarm_control_panel.alarm_arm_night', 'alarm_control_panel.arming')],
  ['risky', call('alarm_control_panel.alarm_arm_home', 'alarm_control_panel.pending')],
  ['risky', call('alarm_control_panel.alarm_arm_away', 'alarm_control_panel.triggered')],
  ['risky', call('alarm_control_panel.alarm_arm_home', 'all')],
  ['risky', call('alarm_control_panel.alarm_arm_home', { area_id: 'hall' })],
  ['risky', call('alarmo.arm', 'alarm_control_panel.armed_away', { mode: 'home' })],
  ['risky', call('cover.toggle', 'cover.garage')],
  ['risky', call('cover.set_cover_position', 'cover.garage', { position: 30 })],
  ['risky', call('cover.open_cover', undefined, { entity_id: 'cover.blind, Cover.Garage' })],
  ['risky', call('cover.open_cover', 'cover.all')],
  ['risky', call('cover.open_cover', 'all')],
  ['risky', call('cover.open_cover', 'cover.unheard_of')],
  ['risky', call('cover.open_cover', { floor_id: 'ground' })],
  ['risky', call('cover.open_cover', { label_id: 'unresolved' })],
  ['risky', call('homeassistant.turn_on', 'group.outer')],
  ['risky', call('scene.turn_on', 'scene.arrive')],
  ['risky', call('scene.turn_on', 'scene.secret')],
  ['risky', call('scene.apply', undefined, { entities: { 'lock.plain': 'unlocked' } })],
  ['risky', call('lock.open', 'lock.plain')],
  ['risky', call('lock.unlock', 'lock.coded', { code: '1234' })],
  ['risky', call('valve.open_valve', 'valve.any')],
  ['risky', call('siren.turn_on', 'siren.yard')],
  ['risky', call('cover.open_cover', 'cover.blind, cover.lost_group')],
  ['risky', call('nuki.lock_n_go', 'lock.plain')],
  ['risky', call('alarmo.disarm', undefined, { entity_id: 'alarm_control_panel.home' })],
  ['risky', call('overkiz.set_cover_position_and_tilt', { floor_id: 'ground' })],
  ['risky', call('zwave_js.set_value', { label_id: 'unresolved' })],
  ['needs-code', call('lock.lock', 'lock.coded')],
  ['needs-code', call('alarm_control_panel.alarm_disarm', 'alarm_control_panel.home')],
  ['opaque', call('script.turn_on', 'script.any')],
  ['opaque', call('homeassistant.turn_on', 'script.any')],
  ['opaque', call('button.press', 'button.any')],
  ['opaque', call('automation.trigger', 'automation.any')],
  ['opaque', call('shell_command.anything')],
  ['opaque', call('alarmo.arm', 'alarm_control_panel.home')],
  ['opaque', call('overkiz.set_cover_position_and_tilt', 'cover.blind')],
  ['opaque', call('sonos.snapshot', 'media_player.any')],
])('%s: %j', (risk, tap) => {
  expect(riskOf(tap, home)).toBe(risk);
});

const STEP: StepTap = {
  kind: 'step',
  entityId: 'cover.garage',
  domain: 'cover',
  service: 'set_cover_position',
  field: 'position',
  shown: 0,
  by: 10,
  min: 0,
  max: 100,
};

test('a stepper cannot open a garage unasked, and an unavailable entity gets no call', () => {
  const placement = { onCover: false, coverAllows: [] };
  expect(verdictOn(STEP, home, placement)).toMatchObject({ rule: 'ask', tap: { data: { position: 10 } } });
  expect(verdictOn(call('light.turn_on', 'light.gone'), home, placement).rule).toBe('open');
  expect(verdictOn(call('homeassistant.turn_on', 'light.gone'), home, placement).rule).toBe('open');
  expect(verdictOn(call('homeassistant.update_entity', 'light.gone'), home, placement).rule).toBe('act');
});

test.each([
  [
    call('light.turn_on', 'light.a', { brightness_pct: 100 }),
    { state: 'on', attributes: { brightness: 255 } },
  ],
  [call('light.turn_on', 'light.a', { brightness: 0 }), { state: 'off' }],
  [call('light.turn_on', 'light.a', { brightness: '0' }), { state: 'off' }],
  [call('light.turn_on', 'light.a', { brightness: '{{ level }}' }), { state: 'on', attributes: {} }],
  [call('light.turn_on', 'light.a', { brightness_step: -20 }), {}],
  [call('light.toggle', 'light.a'), { changes: true }],
  [call('climate.turn_on', 'climate.a'), {}],
  [call('select.select_option', 'select.a', { option: 'Eco' }), { state: 'Eco', attributes: {} }],
  [call('homeassistant.turn_off', 'fan.a'), { state: 'off' }],
])('%j is expected to give %j', (tap, outcome) => {
  expect(expectationsOf(tap)).toEqual([{ entityId: tap.target?.entity_id, ...outcome }]);
});

test('on either side of the middle, any area of any widget leaves room for Confirm', () => {
  const share = fc.double({ min: 0, max: 0.95, noNaN: true });
  const canvases = fc.record({
    width: fc.integer({ min: 110, max: 1200 }),
    height: fc.integer({ min: 48, max: 900 }),
  });
  fc.assert(
    fc.property(canvases, fc.boolean(), share, (canvas, atEnd, top) => {
      const tapped = rect(
        atEnd ? canvas.width / 2 : 0,
        top * canvas.height,
        canvas.width / 2,
        (1 - top) * canvas.height,
      );
      const { confirm } = sheetClearOf(tapped, canvas)!;
      expect(overlaps(confirm, tapped)).toBe(false);
      expect(contains({ x: 0, y: 0, ...canvas }, confirm)).toBe(true);
      expect(confirm.height).toBeGreaterThanOrEqual(40);
    }),
    { seed: 4, numRuns: 500 },
  );
});
