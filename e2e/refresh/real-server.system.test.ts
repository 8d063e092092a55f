import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { OLDEST_VERSION, PINNED_VERSION } from '../../tools/home-assistant/version';
import { createPhone } from '../../tools/phone';
import { imagesIn } from '../pictures/servers';
import { setUpOwnServer } from '../setup/own-server';
import { signedInPhone } from '../setup/signed-in-phone';
import { dashboardOf, tile } from '../taps/bench';

const DASHBOARD = 'real-refresh';
const DOOR = tile('lock.front_door', { name: 'Door' });
/** Reserved for documentation, so public to the server. It is only ever named in a header. */
const AWAY = { 'X-Forwarded-For': '203.0.113.7' };

describe.each([OLDEST_VERSION, PINNED_VERSION])('Home Assistant %s', (version) => {
  const server = setUpOwnServer({ version });

  async function widgetOf(phone, ...cards) {
    await server.admin.saveDashboard(DASHBOARD, dashboardOf(cards));
    const widget = await phone.addWidget({ dashboardPath: DASHBOARD });
    return { widget, shown: () => phone.texts(widget).join(' ') };
  }

  describe('a local-only user', () => {
    const setLocalOnly = async (local_only) => {
      const users = await server.admin.command({ type: 'config/auth/list' });
      const { id } = users.find((user) => !user.is_owner && !user.system_generated);
      await server.admin.command({ type: 'config/auth/update', user_id: id, local_only });
    };
    const refusals = () =>
      readFileSync(server.logFile, 'utf8').split('invalid authentication from').length - 1;

    async function traveller(...cards) {
      await setLocalOnly(true);
      onTestFinished(() => setLocalOnly(false));
      const phone = await createPhone();
      onTestFinished(() => phone.close());
      const accountId = await phone.addAccount({ url: server.url, token: server.userToken });
      const account = () => phone.app.accounts.get(accountId);
      // The subnet stays the same, as it does on many a friend's Wi-Fi.
      const comeFrom = (headers) =>
        phone.app.writeCredentials(account(), { token: server.userToken, headers });
      return { phone, account, comeFrom, before: refusals(), ...(await widgetOf(phone, ...cards)) };
    }

    test('gets a camera’s picture again at home, after one refusal', async () => {
      const camera = { type: 'picture-entity', entity: 'camera.demo_camera_png' };
      const { phone, widget, comeFrom, before } = await traveller(camera);
      const isStale = () => JSON.stringify(phone.report(widget).scene).includes('clock-alert-outline');
      await comeFrom(AWAY);
      for (let tick = 0; tick < 3; tick += 1) await phone.tick(30);
      expect([imagesIn(phone.picture(widget)).length, isStale()]).toEqual([1, true]);
      await comeFrom({});
      await phone.tick(30);
      expect(isStale()).toBe(false);
      expect(refusals() - before).toBe(1);
    });

    // The oldest release lets such a user open a socket from anywhere.
    if (version === OLDEST_VERSION) return;

    test('keeps the picture when away, is told why, and is refused only once', async () => {
      const { phone, widget, shown, comeFrom, before } = await traveller(DOOR);
      for (let trip = 0; trip < 2; trip += 1) {
        await comeFrom(AWAY);
        await phone.tick(30);
        phone.kill();
        await phone.tick(30);
        await phone.refresh(widget);
        expect(shown()).toMatch(/Door Locked.*only at home/);
        await comeFrom({});
        await phone.tick(30);
        expect(shown()).toMatch(/Door Locked.*updated just now/);
      }
      expect(refusals() - before).toBe(1);
    });

    test('is not signed out by opening the full dashboard when away', async () => {
      const { phone, account, shown, comeFrom } = await traveller(DOOR);
      const ask = (request) => phone.app.answerPage(account(), request, server.url);
      await comeFrom(AWAY);
      await expect(ask('token-refused')).rejects.toMatchObject({ fault: 'local-only' });
      await expect(ask('token')).rejects.toMatchObject({ fault: 'local-only' });
      await comeFrom({});
      await phone.tick(30);
      expect(shown()).toMatch(/Door Locked.*updated just now/);
      expect(await ask('token')).toMatchObject({ kind: 'run' });
    });
  });

  describe('a template', () => {
    const markdown = (content) => ({ type: 'markdown', content });
    const rendersOf = ({ connections }) =>
      connections.at(-1).sent.filter(({ type }) => type === 'render_template');

    beforeAll(() => server.admin.setState('sensor.phone', 'on', { battery_level: 40 }));

    test('that misses an attribute thousands of times is rendered, and then in one go', async () => {
      const content = `{% for _ in range(2200 // states | count + 1) %}{% set first = loop.first %}
        {%- for s in states if s.attributes.battery_level and first and s.name == 'phone' -%}
        Low {{ s.attributes.battery_level }}{% endfor %}{% endfor %}`;
      // As the frontend's own card has done, if the owner has looked at it.
      await server.admin.command({ type: 'render_template', template: content, strict: true });
      const phone = await signedInPhone(server);
      const { widget, shown } = await widgetOf(phone, DOOR, markdown(content));
      expect(shown()).toMatch(/Door Locked Low 40 .*updated just now/);
      await phone.refreshUnasked(widget);
      expect(shown()).toMatch(/Door Locked Low 40 .*updated just now/);
      expect(rendersOf(phone)).toHaveLength(1);
    });

    test.each([
      ['{{ 1 / 0 }}', /division by zero/],
      ['{{ 1 + }}', /TemplateSyntaxError/],
      ['{{ nothing.here }}', /'nothing' is undefined/],
      ["{{ states('sensor.none') | float }}", /float got invalid input/],
    ])('%s says why it fails, without waiting', async (content, why) => {
      const phone = await signedInPhone(server);
      phone.clock.stop();
      const { widget } = await widgetOf(phone, DOOR, markdown(content));
      expect(phone.report(widget).texts.join(' ')).toMatch(why);
      expect(phone.report(widget).footer).toMatch(/^updated just now/);
    });

    test('that was only careless says why once it fails', async () => {
      await server.admin.setState('sensor.divisor', '2');
      const phone = await signedInPhone(server);
      const content = "Half {{ 8 // states('sensor.divisor') | int }}{{ nothing }}";
      const { widget, shown } = await widgetOf(phone, markdown(content));
      expect(shown()).toContain('Half 4');
      await server.admin.setState('sensor.divisor', '0');
      await phone.refreshUnasked(widget);
      expect(phone.report(widget).texts.join(' ')).toMatch(/ZeroDivisionError/);
    });
  });
});
