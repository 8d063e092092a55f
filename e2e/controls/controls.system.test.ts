import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { controlFeatures } from '@/cards/features/control-features';
import { DEMO_ACCOUNT } from '@/demo/address';
import type { DemoHome } from '@/demo/demo-home';
import { serveDemoHome, type DemoServer } from '../../tools/demo-server';
import { createTestHome } from '../../tools/demo-server/test-home';
import { connectAdmin, type Admin } from '../../tools/home-assistant/admin';
import { startHomeAssistant, type HomeAssistant } from '../../tools/home-assistant/server';
import { createPhone, type Phone } from '../../tools/phone';
import { fixClock } from '../../tools/test/fixed-clock';
import { ALARM, CASES, IN_DEMO, type ControlCase } from './cases';

const DASHBOARD = 'every-control';
const PATIENCE = { timeout: 15_000 };

/** Full width, and with no tap of its own, so that only the control under test can act. */
const dashboardOf = (cards: object[]) => ({
  views: cards.map((card, at) => ({
    path: `case-${at}`,
    type: 'sections',
    sections: [
      {
        type: 'grid',
        cards: [{ ...card, icon_tap_action: { action: 'none' }, grid_options: { columns: 12 } }],
      },
    ],
  })),
});

const numbered = (cases: ControlCase[]) =>
  cases.map(
    (each, at) =>
      [
        `${each.feature ?? each.card.type} changes ${each.effect[1]} of ${each.card.entity}`,
        each,
        at,
      ] as const,
  );

const show = (phone: Phone, at: number, accountId?: string) =>
  phone.addWidget({ width: 340, height: 500, dashboardPath: DASHBOARD, viewPath: `case-${at}`, accountId });

async function expectEffect(
  phone: Phone,
  { effect, risky }: ControlCase,
  at: number,
  read,
  accountId?: string,
) {
  const [label, field, value] = effect;
  const current = async () => {
    const entity = await read();
    return field === 'state' ? entity.state : entity.attributes[field];
  };
  const widgetId = await show(phone, at, accountId);
  const before = await current();
  const first = phone.tap(widgetId, label);
  const confirm = async () => {
    await vi.waitFor(() => expect(phone.texts(widgetId)).toContain('Confirm'), PATIENCE);
    await phone.tap(widgetId, /^Confirm:/);
  };
  const task = Promise.all([first, risky && confirm()]);
  try {
    const wanted = value instanceof RegExp ? expect.stringMatching(value) : value;
    const effectSeen = async () => {
      const now = await current();
      expect(now).toEqual(wanted);
      expect(now).not.toEqual(before);
    };
    await Promise.race([vi.waitFor(effectSeen, PATIENCE), task.then(() => new Promise(() => {}))]);
  } finally {
    // The widget would go on listening for seconds.
    const hurry = setInterval(() => phone.clock.advance(500), 10);
    await task.finally(() => clearInterval(hurry));
    await phone.deleteWidget(widgetId);
  }
}

test('every feature that calls a service has a case', () => {
  const untested = Object.keys(controlFeatures).filter(
    (type) => !CASES.some((each) => each.feature === type),
  );
  expect(untested).toEqual(['date-set']);
});

describe('on real Home Assistant', () => {
  let server: HomeAssistant;
  let admin: Admin;
  let phone: Phone;
  const opening = [
    ['an alarm that wants a code', { type: 'alarm-panel', entity: ALARM }, /for home/],
    [
      'setting a date',
      { type: 'tile', entity: 'date.date', features: [{ type: 'date-set' }] },
      /on the server$/,
    ],
  ] as const;

  beforeAll(async () => {
    server = await startHomeAssistant();
    admin = await connectAdmin(server.url, server.adminToken);
    await admin.saveDashboard(
      DASHBOARD,
      dashboardOf([...CASES.map(({ card }) => card), ...opening.map(([, card]) => card)]),
    );
    phone = await createPhone();
    await phone.addAccount({ url: server.url, token: server.userToken });
    await phone.addAccount({ url: server.url, token: server.adminToken, id: 'admin' });
  });
  afterAll(async () => {
    phone?.close();
    admin?.close();
    await server?.stop();
  });

  opening.forEach(([name, card, label], at) =>
    test(`${name} opens the server`, async () => {
      const widgetId = await show(phone, CASES.length + at);
      await phone.tap(widgetId, label);
      await phone.deleteWidget(widgetId);
      expect(phone.openedUris.splice(0)).toEqual([expect.stringContaining(card.entity)]);
    }),
  );

  test.each(numbered(CASES))('%s', async (_, each, at) => {
    await each.prepare?.(admin);
    const accountId = each.adminOnly ? 'admin' : undefined;
    await expectEffect(phone, each, at, () => admin.state(each.card.entity), accountId);
  });

  test('area-controls switches the lights of its area both ways, and no others', async () => {
    const [inside, outside] = [['light.kitchen_lights', 'light.office_rgbw_lights'], 'light.bed_light'];
    const statesOf = (ids: string[]) => Promise.all(ids.map(async (id) => (await admin.state(id)).state));
    const { device_id } = await admin.command<{ device_id: string }>({
      type: 'config/entity_registry/get',
      entity_id: inside[1],
    });
    await admin.command({ type: 'config/device_registry/update', device_id, area_id: 'kitchen' });
    await admin.callService('light', 'turn_on', { entity_id: [...inside, outside] });
    const card = { type: 'area', area: 'kitchen', features: [{ type: 'area-controls' }] };
    await admin.saveDashboard('an-area', dashboardOf([card]));
    const widgetId = await phone.addWidget({ width: 340, height: 500, dashboardPath: 'an-area' });

    await phone.tap(widgetId, 'Turn off the lights in Kitchen');
    expect(await statesOf([...inside, outside])).toEqual(['off', 'off', 'on']);
    await admin.callService('light', 'turn_off', { entity_id: outside });
    await phone.tap(widgetId, 'Turn on the lights in Kitchen');
    expect(await statesOf([...inside, outside])).toEqual(['on', 'on', 'off']);
  });
});

describe('in the demo home', () => {
  const cases = CASES.filter(({ demo }) => demo !== null).map((each) => ({
    ...each,
    effect: each.demo ?? each.effect,
    card: { ...each.card, entity: IN_DEMO[each.card.entity] ?? each.card.entity },
  }));
  let home: DemoHome;
  let server: DemoServer;
  let phone: Phone;

  beforeAll(fixClock);
  beforeAll(async () => {
    phone = await createPhone();
    home = createTestHome({ now: () => phone.clock.now() });
    home.setDashboard(dashboardOf(cases.map(({ card }) => card)), DASHBOARD);
    server = await serveDemoHome(home);
    await phone.addAccount({ url: server.url, token: DEMO_ACCOUNT.token });
  });
  afterAll(async () => {
    phone?.close();
    await server?.close();
  });

  test.each(numbered(cases))('%s', (_, each, at) =>
    expectEffect(phone, each, at, () => home.state(each.card.entity)),
  );
});
