import { describe, expect, test } from 'vitest';
import { textsOfTree } from '../../tools/phone/read-tree';
import { dashboardOf, tile } from '../taps/bench';
import { household } from './household';

const DOOR = 'lock.front_door';
const door = tile(DOOR, { name: 'Door' });
const sentence = { type: 'markdown', content: `It is {{ states('${DOOR}') }}` };
const list = { type: 'todo-list', entity: 'todo.shopping_list' };

const FAULTS = {
  slow: (type) => ({ slow: { [type]: 4000 } }),
  'never answered': (type) => ({ hangAt: type }),
  refused: (type) => ({ fail: { [type]: { code: 'unknown_error', message: 'Broken' } } }),
};

describe.each(Object.entries(FAULTS))('an answer that is %s', (name, faultsFor) => {
  /** Refreshes under the fault, and gives each picture that this has drawn. */
  async function picturesUnder({ phone, server, run, shown }, widget, type) {
    server.setFaults(faultsFor(type));
    const before = phone.pictures(widget).length;
    await run(phone.tick(15));
    expect(shown(widget)).toContain('updated just now');
    expect(phone.app.accounts.all()[0].lastStatus).toBe('ok');
    const sockets = phone.connections.length;
    await run(phone.tick(5));
    expect(phone.connections).toHaveLength(sockets);
    return phone
      .pictures(widget)
      .slice(before)
      .map((tree) => textsOfTree(tree).join(' '));
  }

  test('never leaves a template’s old words beside a new state', async () => {
    const house = await household(dashboardOf([door, sentence]));
    const widget = await house.add();
    expect(house.shown(widget)).toContain('Door Locked It is locked');
    house.home.setState(DOOR, 'unlocked');
    const pictures = await picturesUnder(house, widget, 'render_template');
    expect(pictures[0]).toContain('Door Unlocked');
    expect(pictures.filter((texts) => texts.includes('It is locked'))).toEqual([]);
    expect(pictures.at(-1)).toContain(name === 'slow' ? 'It is unlocked' : 'could not provide');

    house.server.setFaults({});
    await house.run(house.phone.tick(10));
    expect(house.shown(widget)).toContain('Door Unlocked It is unlocked');
  });

  test('never passes an old list off as new, or as empty', async () => {
    const house = await household(dashboardOf([door, list]));
    const widget = await house.add();
    const old = house.phone.report(widget).cards[1].texts;
    const pictures = await picturesUnder(house, widget, 'todo/item/list');
    expect(pictures[0]).not.toContain(old.at(-1));
    expect(pictures.join()).not.toMatch(/no to-do|nothing to do/i);
    expect(pictures.at(-1).includes(old.at(-1))).toBe(name === 'slow');
  });

  test.each([
    ['logbook/get_events', { type: 'logbook', target: { entity_id: [DOOR] } }, '08:25'],
    ['calendar/event/subscribe', { type: 'calendar', entities: ['calendar.family'] }, 'Recycling'],
  ])('to %s does not leave the last one looking complete', async (type, card, entry) => {
    const house = await household(dashboardOf([door, card]));
    const widget = await house.add({ height: 800 });
    expect(house.shown(widget)).toContain(entry);
    const pictures = await picturesUnder(house, widget, type);
    expect(pictures.at(-1)).toContain(name === 'slow' ? entry : 'could not provide');
  });

  test('costs a first picture only the server’s words', async () => {
    const house = await household(dashboardOf([door]));
    const widget = await house.add();
    house.phone.app.cacheOf('account-1').clear();
    house.home.setState(DOOR, 'unlocked');
    const pictures = await picturesUnder(house, widget, 'frontend/get_translations');
    expect(pictures.at(-1)).toMatch(/Door unlocked/i);

    house.server.setFaults({});
    await house.run(house.phone.tick(10));
    expect(house.shown(widget)).toContain('Door Unlocked');
  });
});

test('a card that was still late when its process died is fetched at the next tick', async () => {
  const { phone, server, add, run, wait, shown } = await household(dashboardOf([door, sentence]));
  const widget = await add({ refreshMinutes: null });
  server.setFaults({ slow: { render_template: 4000 } });
  void phone.refresh(widget);
  await wait(3000);
  expect(shown(widget)).toContain('Loading');
  phone.kill();
  server.setFaults({});
  await run(phone.tick(5));
  expect(shown(widget)).toContain('It is locked');
});

test('a card whose answer never comes says so in the owner’s language', async () => {
  const mean = {
    type: 'statistic',
    entity: 'sensor.living_room_co2',
    stat_type: 'mean',
    period: { calendar: { period: 'day' } },
  };
  const { phone, server, add, shown } = await household(dashboardOf([door, mean]));
  phone.settings.languages = ['de-DE'];
  server.setFaults({ hangAt: 'recorder/statistic_during_period' });
  expect(shown(await add())).toMatch(/Server.*antwort/i);
});
