import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testEntity, testHome } from '@/cards/testing';
import { scriptFields } from '@/snapshot/resources/script-fields';
import { entitiesIn } from '@/snapshot/resources/target';
import { EVERY_SCRIPT } from '@/storage/appearance';
import { neededAllowances } from './cover-screen';
import { testCall as call } from './testing';
import { verdictOn } from './verdict';

const holding = (entityId, ...entity_id) => testEntity(entityId, 'off', { entity_id });
const classed = (entityId, device_class) => testEntity(entityId, 'off', { device_class });
const HARMLESS = ['light.any', 'fan.any', 'switch.plug', 'cover.blind', 'scene.hue', 'group.loop'];
const DOUBTFUL = ['switch.relay', 'cover.relay', 'cover.window', 'lock.door', 'script.any', 'scene.secret'];
const entities = [
  classed('switch.plug', 'outlet'),
  classed('switch.relay'),
  classed('cover.blind', 'blind'),
  classed('cover.window', 'window'),
  classed('cover.garage', 'garage'),
  classed('cover.relay'),
  testEntity('lock.door', 'locked'),
  testEntity('lock.coded', 'locked', { code_format: '\\d{4}' }),
  testEntity('script.any', 'off'),
  testEntity('scene.hue', 'unknown'),
  testEntity('scene.secret', 'unknown'),
  holding('switch.plugs', 'switch.plug'),
  holding('switch.mixed', 'switch.plug', 'switch.relay'),
  holding('cover.blinds', 'cover.blind'),
  testEntity('cover.gates', 'closed', { device_class: 'gate', entity_id: ['cover.blind'] }),
  holding('group.loop', 'group.loop', 'light.any'),
  holding('scene.evening', 'light.any', 'cover.blinds', 'switch.plug'),
  holding('scene.leave', 'light.any', 'switch.mixed'),
];
const contents = {
  entities,
  displays: [{ entityId: 'scene.hue', platform: 'hue' }],
  resources: [
    [entitiesIn({ area_id: ['den'] }), ['light.any', 'sensor.any', 'switch.plug']],
    [entitiesIn({ area_id: ['yard'] }), ['cover.blind', 'light.any', 'switch.relay']],
    [scriptFields('script.any'), { all: [], required: [] }],
  ],
};
const home = testHome(contents);

test.each([
  [call('light.turn_on', 'all'), []],
  [call('fan.set_percentage', { label_id: 'unresolved' }), []],
  [call('media_player.media_pause', 'media_player.any'), []],
  [call('climate.set_temperature', 'climate.any'), []],
  [call('humidifier.turn_off', 'humidifier.any'), []],
  [call('vacuum.start', 'vacuum.any'), []],
  [call('switch.turn_on', 'switch.plug, switch.plugs'), []],
  [call('cover.open_cover', 'cover.blinds'), []],
  [call('cover.open_cover', { area_id: 'yard' }), []],
  [call('homeassistant.turn_off', { area_id: 'den' }), []],
  [call('homeassistant.toggle', 'group.loop'), []],
  [call('scene.turn_on', 'scene.evening, scene.hue'), []],
  [call('scene.apply', undefined, { entities: { 'light.any': 'on' } }), []],
  [call('switch.turn_off', 'switch.plug, switch.relay'), ['switch.relay']],
  [call('switch.turn_off', 'switch.mixed'), ['switch.mixed']],
  [call('switch.turn_off', 'switch.unheard_of'), ['switch.unheard_of']],
  [call('switch.turn_off', 'all'), ['switch.turn_off']],
  [call('switch.turn_off', { label_id: 'unresolved' }), ['switch.turn_off']],
  [call('homeassistant.turn_off', { area_id: 'yard' }), ['switch.relay']],
  [call('cover.open_cover', 'cover.relay'), ['cover.relay']],
  [call('cover.open_cover', 'cover.gates'), ['cover.gates']],
  [call('cover.close_cover', 'cover.window'), ['cover.window']],
  [call('lock.lock', 'lock.door'), ['lock.door']],
  [call('siren.turn_off', 'siren.any'), ['siren.any']],
  [call('automation.turn_off', 'automation.any'), ['automation.any']],
  [call('alarm_control_panel.alarm_arm_home', 'alarm_control_panel.any'), ['alarm_control_panel.any']],
  [call('input_boolean.turn_on', 'input_boolean.any'), ['input_boolean.any']],
  [call('todo.update_item', 'todo.any'), ['todo.any']],
  [call('scene.turn_on', 'scene.leave, scene.secret'), ['scene.leave', 'scene.secret']],
  [call('scene.apply', undefined, { entities: { 'Lock.Door': 'unlocked' } }), ['lock.door']],
  [call('scene.delete', 'scene.evening'), ['scene.delete']],
  [call('script.renamed', 'group.loop'), ['script.renamed']],
  [call('script.renamed', 'script.any'), ['script.any', 'script.renamed']],
  [call('shell_command.any', 'light.any'), ['shell_command.any']],
  [call('nuki.lock_n_go', 'lock.door'), ['lock.door', 'nuki.lock_n_go']],
  [call('homeassistant.restart'), ['homeassistant.restart']],
  [{ ...call('light.turn_on', 'light.any'), confirm: {} }, ['light.any']],
])('%j needs %j', (tap, needed) => {
  expect(neededAllowances(tap, home)).toEqual(needed);
});

test('a group or scene is harmless just when all in it is, at any depth', () => {
  const members = fc.subarray([...HARMLESS, ...DOUBTFUL], { maxLength: 3 });
  fc.assert(
    fc.property(members, members, fc.constantFrom('group.top', 'scene.top'), (outer, inner, top) => {
      const nested = [holding(top, ...outer, 'group.inner'), holding('group.inner', ...inner, top)];
      const isHarmless = [...outer, ...inner].every((id) => HARMLESS.includes(id));
      const withNested = testHome({ ...contents, entities: [...entities, ...nested] });
      expect(neededAllowances(call('homeassistant.turn_on', top), withNested)).toEqual(
        isHarmless ? [] : [top],
      );
    }),
    { seed: 13, numRuns: 300 },
  );
});

const runScript = call('script.turn_on', 'script.any');

test.each([
  [call('switch.turn_on', 'switch.relay'), [], 'open'],
  [call('switch.turn_on', 'switch.relay'), ['switch.relay'], 'act'],
  [call('switch.turn_on', 'switch.relay, switch.mixed'), ['switch.relay'], 'open'],
  [call('cover.open_cover', 'cover.garage'), ['cover.garage'], 'ask'],
  [call('lock.lock', 'lock.coded'), ['lock.coded'], 'open'],
  [call('script.any'), ['script.any'], 'act'],
  [runScript, [EVERY_SCRIPT], 'act'],
  [call('shell_command.any'), [EVERY_SCRIPT], 'act'],
  [{ ...runScript, confirm: { isOurs: true } }, [EVERY_SCRIPT], 'ask'],
  [{ ...runScript, confirm: {} }, [EVERY_SCRIPT], 'open'],
  [call('switch.turn_on', 'switch.relay'), [EVERY_SCRIPT], 'open'],
  [call('lock.unlock', 'lock.door'), [EVERY_SCRIPT], 'open'],
])('%j, with %j allowed: %s', (tap, coverAllows, rule) => {
  expect(verdictOn(tap, home, { onCover: true, coverAllows }).rule).toBe(rule);
});
