import { describe, expect, test } from 'vitest';
import { setUpOwnServer } from '../setup/own-server';
import { signedInPhone } from '../setup/signed-in-phone';

const DASHBOARD = 'list-cards';

describe('list cards on real Home Assistant', () => {
  // Its own server, since these tests switch devices and change the to-do list.
  const server = setUpOwnServer();

  async function widgetOf(...cards: object[]) {
    await server.admin.saveDashboard(DASHBOARD, {
      views: [{ type: 'sections', sections: [{ type: 'grid', cards }] }],
    });
    const phone = await signedInPhone(server);
    const id = await phone.addWidget({ width: 400, height: 1200, dashboardPath: DASHBOARD });
    return {
      tap: (label: string | RegExp) => phone.tap(id, label),
      refresh: () => phone.refresh(id),
      labels: () => phone.tapAreas(id).map(({ label }) => label),
      texts: () => phone.report(id).cards.map(({ texts }) => texts),
    };
  }
  const stateOf = async (entityId: string) => (await server.admin.state(entityId)).state;

  test.each([
    ['switch.ac', /^Turn on AC/, /^on$/],
    ['input_select.house_mode', /Night/, /^Night$/],
    ['input_number.volume', /100/, /^100/],
    ['lock.kitchen_door', /^Lock Kitchen/, /^lock(ing|ed)$/],
    ['cover.hall_window', /^Close Hall/, /^clos/],
    ['media_player.walkman', /^Pause/, /^paused$/],
    ['input_button.doorbell', /^Press/, /^\d{4}-/],
  ])("the control in %s's row works", async (entity, label, state) => {
    const widget = await widgetOf({ type: 'entities', entities: [entity] });
    expect(await stateOf(entity)).not.toMatch(state);
    await widget.tap(label);
    expect(await stateOf(entity)).toMatch(state);
  });

  test('the header toggle switches rows of several domains', async () => {
    const entities = ['light.kitchen_lights', 'switch.decorative_lights'];
    const widget = await widgetOf({ type: 'entities', title: 'Hall', entities });
    await widget.tap('Turn off all of Hall');
    expect(await Promise.all(entities.map(stateOf))).toEqual(['off', 'off']);
    expect(widget.labels()).toContain('Turn on all of Hall');
  });

  test('a tick shows at once, and reaches the server', async () => {
    const widget = await widgetOf({ type: 'todo-list', entity: 'todo.groceries', hide_create: true });
    const tapped = widget.tap('Tick off Milk');
    expect(widget.labels()).toContain('Put back Milk');
    await tapped;
    const { items } = await server.admin.command({ type: 'todo/item/list', entity_id: 'todo.groceries' });
    expect(items).toContainEqual(expect.objectContaining({ summary: 'Milk', status: 'completed' }));
    expect(widget.texts()).toEqual([['Active', 'Coffee', 'Completed', 'Milk', 'Bread']]);
  });

  test("a template shows a tap's effect without a refresh", async () => {
    const entity = 'light.bed_light';
    const content = `{{ states('${entity}') }}`;
    const widget = await widgetOf({ type: 'markdown', content }, { type: 'entities', entities: [entity] });
    await widget.tap('Turn on Bed Light');
    expect(widget.texts()[0]).toEqual(['on']);
  });

  test('a faulty template fails alone, and a warning is no fault', async () => {
    const contents = ['{{ 1 + }}', "{{ 'x' | float }}", 'a{{ undefined_name }}b', '{{ [1, 2] }}'];
    const widget = await widgetOf(...contents.map((content) => ({ type: 'markdown', content })));
    const failed = 'The template has an error';
    expect(widget.texts().map(([first]) => first)).toEqual([failed, failed, 'ab', '[1,2]']);
  });

  test("a calendar lists the server's events", async () => {
    const widget = await widgetOf({
      type: 'calendar',
      initial_view: 'listWeek',
      entities: ['calendar.calendar_1'],
    });
    expect(widget.texts()[0]).toContain('Future Event');
  });

  test('a logbook finds the entities of an area, and keeps to its states', async () => {
    const entity_id = 'input_boolean.guest_mode';
    const { area_id } = await server.admin.command({ type: 'config/area_registry/create', name: 'Porch' });
    await server.admin.command({ type: 'config/entity_registry/update', entity_id, area_id });
    for (const service of ['turn_on', 'turn_off', 'turn_on'])
      await server.admin.callService('input_boolean', service, { entity_id });
    const widget = await widgetOf({ type: 'logbook', target: { area_id }, state_filter: ['off'] });
    // The recorder writes a moment later.
    await expect.poll(() => widget.refresh().then(() => widget.texts()[0])).toContain('Off');
    expect(widget.texts()[0]).not.toContain('On');
  });
});
