import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { connectAdmin } from '../../tools/home-assistant/admin';
import { signedInPhone } from '../setup/signed-in-phone';

const DASHBOARD = 'edited-dashboard';
const NOT_FOUND = 'View not found';

const tile = (name, entity) => ({ type: 'tile', entity, name });
const bedLamp = tile('Bed lamp', 'light.bed_light');
const hobLamp = tile('Hob lamp', 'light.kitchen_lights');
const hallLamp = tile('Hall lamp', 'light.ceiling_lights');
const bedroom = { title: 'Bedroom', cards: [bedLamp] };
const kitchen = { title: 'Kitchen', cards: [hobLamp] };

async function widgetOn(views, choices = {}) {
  const server = inject('homeAssistant');
  const admin = await connectAdmin(server.url, server.adminToken);
  await admin.saveDashboard(DASHBOARD, { views });
  const dashboard_id = DASHBOARD.replace('-', '_');
  onTestFinished(() => admin.command({ type: 'lovelace/dashboards/delete', dashboard_id }).then(admin.close));
  const phone = await signedInPhone(server);
  const id = await phone.addWidget({ dashboardPath: DASHBOARD, ...choices });
  /** The lamps that a new process shows after a scheduled refresh, or else its message. */
  async function shown() {
    phone.kill();
    await phone.refreshUnasked(id);
    return phone.texts(id).filter((text) => text.endsWith(' lamp') || text === NOT_FOUND);
  }
  return {
    admin,
    phone,
    id,
    shown,
    after: (...edited) => admin.saveDashboard(DASHBOARD, { views: edited }).then(shown),
    forAdmins: (require_admin) =>
      admin.command({ type: 'lovelace/dashboards/update', dashboard_id, require_admin }).then(shown),
  };
}

describe('a widget', () => {
  test('stays with the first view when another takes the front, and is lost and found with it', async () => {
    const { after } = await widgetOn([bedroom, kitchen]);
    expect(await after(kitchen)).toEqual([NOT_FOUND]);
    expect(await after(kitchen, bedroom)).toEqual(['Bed lamp']);
    expect(await after(kitchen)).toEqual([NOT_FOUND]);
  });

  test('does not take the path 1 for an index', async () => {
    const hall = { title: 'Hall', cards: [hallLamp] };
    const { after } = await widgetOn([{ ...bedroom, path: '1' }, hall, kitchen], { viewPath: '1' });
    expect(await after(hall, kitchen)).toEqual([NOT_FOUND]);
  });

  test('follows a view without a path until nothing of it is as it was', async () => {
    const start = { icon: 'mdi:bed', cards: [bedLamp] };
    const { after } = await widgetOn([kitchen, start], { viewPath: '~mdi:bed' });
    expect(await after(kitchen, { ...start, icon: 'mdi:sleep' })).toEqual(['Bed lamp']);
    expect(await after(kitchen, bedroom)).toEqual(['Bed lamp']);
    expect(await after(kitchen, { ...bedroom, title: 'Attic' })).toEqual(['Bed lamp']);
    expect(await after(kitchen, { title: 'Loft', cards: [hallLamp, bedLamp] })).toEqual([
      'Hall lamp',
      'Bed lamp',
    ]);
    expect(await after(kitchen, { title: 'Hall', path: 'hall', cards: [hallLamp] })).toEqual(['Hall lamp']);
  });

  test('keeps a section hidden, and no other', async () => {
    const section = (heading, ...cards) => ({
      type: 'grid',
      cards: [{ type: 'heading', heading }, ...cards],
    });
    const viewOf = (...sections) => ({ type: 'sections', path: 'home', sections });
    const [bed, hob] = [section('Bed', bedLamp), section('Hob', hobLamp)];
    const { after } = await widgetOn([viewOf(bed, hob)], { appearance: { hiddenSections: ['Bed'] } });
    expect(await after(viewOf(section('Sleep', bedLamp), hob))).toEqual(['Hob lamp']);
    expect(await after(viewOf(hob, { type: 'grid', cards: [bedLamp] }))).toEqual(['Hob lamp']);
    expect(await after(viewOf(hob, { type: 'grid', cards: [hallLamp, bedLamp] }))).toEqual(['Hob lamp']);
    expect(await after(viewOf({ type: 'grid', cards: [hobLamp] }))).toEqual(['Hob lamp']);
    expect(await after(viewOf(section('Back', hallLamp, bedLamp), hob))).toEqual(['Hob lamp']);
  });

  test('loses a view that is no longer for its user', async () => {
    const { admin, after } = await widgetOn([bedroom, kitchen]);
    const users = await admin.command({ type: 'config/auth/list' });
    const onlyFor = (isResident) => ({
      ...bedroom,
      visible: users
        .filter(({ name }) => (name === 'Resident') === isResident)
        .map(({ id }) => ({ user: id })),
    });
    expect(await after(onlyFor(true), kitchen)).toEqual(['Bed lamp']);
    expect(await after(onlyFor(false), kitchen)).toEqual([NOT_FOUND]);
    expect(await after({ ...bedroom, visible: false }, kitchen)).toEqual([NOT_FOUND]);
    expect(await after(bedroom, kitchen)).toEqual(['Bed lamp']);
  });

  test('loses a dashboard that is now for administrators, without asking for all panels', async () => {
    const { phone, forAdmins } = await widgetOn([bedroom]);
    expect(await forAdmins(true)).toEqual([NOT_FOUND]);
    expect(await forAdmins(false)).toEqual(['Bed lamp']);
    expect(phone.connections.flatMap(({ sent }) => sent.map(({ type }) => type))).not.toContain('get_panels');
  });

  test('of an administrator keeps such a dashboard', async () => {
    const { phone, forAdmins } = await widgetOn([bedroom]);
    await forAdmins(true);
    const { url, adminToken } = inject('homeAssistant');
    const accountId = await phone.addAccount({ id: 'admin', url, token: adminToken });
    expect(phone.texts(await phone.addWidget({ accountId, dashboardPath: DASHBOARD }))).toContain('Bed lamp');
  });
});
