import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { render } from '../../tools/render/render';
import { flatPicture, homeWith, imagesIn, sending, startServer } from '../pictures/servers';
import { dashboardOf, tile } from '../taps/bench';

const small = await flatPicture(320, 180);
const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const camera = (at) => ({ type: 'picture-entity', entity: `camera.c${at}` });
const cameras = (count, first = 0) => Array.from({ length: count }, (_, at) => camera(first + at));
const file = (name, more) => ({ type: 'picture', image: `/local/${name}.png`, ...more });
const ONE_A_PAGE = { dashboardPath: 'lovelace', width: 380, height: 340 };

/** The names of the pictures that have been asked for since the last call. */
const asked = ({ requests }) => requests.splice(0).map(({ path }) => /(\w+)(\.png|\?.*)$/.exec(path)[1]);

/** Answers as a file server does. `file.bytes` and `file.tag` may be replaced. */
const serving = (file) => (request, response) =>
  request.headers['if-none-match'] === file.tag
    ? response.writeHead(304).end()
    : response.writeHead(200, { ETag: file.tag, 'Last-Modified': new Date(0).toUTCString() }).end(file.bytes);

describe('only the shown page’s pictures are downloaded', () => {
  test('of 80 cameras, as pages are turned', async () => {
    const { phone, server } = await homeWith(cameras(80), sending(small));
    const widget = await phone.addWidget(ONE_A_PAGE);
    expect(asked(server)).toEqual(['c0']);
    await phone.tap(widget, /^Next page/);
    expect(asked(server)).toEqual(['c1']);
    expect(imagesIn(phone.picture(widget))).toHaveLength(1);
    phone.kill();
    // Left alone, the widget is back on its first page.
    await phone.tick(15);
    expect(asked(server)).toEqual(['c0']);
    // It would be older than the footer says.
    await phone.tap(widget, /^Next page/);
    expect(asked(server)).toEqual(['c1']);
    await phone.tick(1);
    expect(asked(server)).toEqual([]);
  });

  test('also when the page is turned while its refresh is under way', async () => {
    const held = [];
    const { phone, server } = await homeWith(cameras(3), sending(small));
    const widget = await phone.addWidget(ONE_A_PAGE);
    server.answer = (_, response) => held.push(response);
    const tick = phone.tick(15);
    await expect.poll(() => held.length).toBe(1);
    server.answer = sending(small);
    const turn = phone.tap(widget, /^Next page/);
    await expect.poll(() => imagesIn(phone.picture(widget))).toHaveLength(1);
    held[0].end(small);
    await Promise.all([tick, turn]);
    expect(asked(server)).toEqual(['c0', 'c0', 'c1']);
    expect(imagesIn(phone.picture(widget)).map((uri) => phone.disk.files.has(uri))).toEqual([true]);
  });

  test('and an image entity’s again, if it has changed while another page was shown', async () => {
    const frame = { type: 'picture-entity', entity: 'image.photo_frame' };
    const { phone, server, home } = await homeWith([frame, file('plan')], sending(small));
    const change = (state) =>
      home.setState(frame.entity, state, { entity_picture: '/api/image_proxy/frame.png' });
    change('2026-01-01T00:00:00+00:00');
    const widget = await phone.addWidget(ONE_A_PAGE);
    for (const state of ['2026-01-01T00:00:00+00:00', '2026-01-02T00:00:00+00:00']) {
      await phone.tap(widget, /^Next page/);
      change(state);
      await phone.tick(15);
      await phone.tap(widget, /^Previous page/);
    }
    expect(asked(server)).toEqual(['frame', 'plan', 'frame']);
  });

  test.each([
    [{ page: 3 }, 1],
    [{ page: 2, view: 'all' }, 2],
  ])('by the render command, with %j', async (flags, views) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'cameras-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const config = path.join(folder, 'cameras.json');
    writeFileSync(config, JSON.stringify(dashboardOf(cameras(9), cameras(9, 9))));
    const { trees, files } = await render({ config, size: { width: 380, height: 380 }, ...flags }, undefined);
    expect(trees.map((tree) => imagesIn(tree).map((uri) => files.has(uri)))).toEqual(
      Array(views).fill([true]),
    );
    // The widget starts on its first page.
    expect(files.size).toBe(views + 1);
  });

  test('of tabs, and of a preview', async () => {
    const { phone, server, home } = await homeWith(cameras(9), sending(small));
    home.setDashboard(dashboardOf(cameras(3), cameras(3, 3), cameras(3, 6)));
    const widget = await phone.addWidget({ ...ONE_A_PAGE, height: 380 });
    await phone.tap(widget, /^Next page/);
    await phone.tap(widget, 'Show View 1');
    expect(asked(server)).toEqual(['c0', 'c1', 'c3']);
    const config = { ...phone.app.widgetConfigs.get(widget), widgetId: -1, viewPath: 'v2' };
    await phone.app.refresh({ config, size: phone.widget(widget), view: undefined, draw() {} });
    expect(asked(server)).toEqual(['c6']);
    expect(imagesIn(phone.app.pictureOf(config, phone.widget(widget)).light)).toHaveLength(1);
  });

  test.each(['a refresh', 'a tap'])('of a conditional card, once %s shows it', async (cause) => {
    const conditions = [{ condition: 'state', entity: 'switch.bell', state: 'on' }];
    const cards = [
      tile('switch.bell', { name: 'Bell' }),
      { type: 'conditional', conditions, card: camera(0) },
    ];
    const { phone, server, home } = await homeWith(cards, sending(small));
    home.setState('switch.bell', 'off');
    const widget = await phone.addWidget({ dashboardPath: 'lovelace' });
    expect(asked(server)).toEqual([]);
    if (cause === 'a tap') await phone.tap(widget, /^Turn on Bell/);
    else await (home.setState('switch.bell', 'on'), phone.tick(15));
    expect(asked(server)).toEqual(['c0']);
    expect(imagesIn(phone.picture(widget))).toHaveLength(1);
  });

  test('of a header, with its badges', async () => {
    const { phone, server, home } = await homeWith(cameras(9), sending(small));
    home.setState('person.resident', 'home', { entity_picture: '/local/face.png' });
    const badges = [{ type: 'entity', entity: 'person.resident', show_entity_picture: true }];
    home.setDashboard({
      views: [{ header: { card: file('top') }, badges, sections: [{ cards: cameras(9) }] }],
    });
    const widget = await phone.addWidget({ ...ONE_A_PAGE, height: 400 });
    expect(asked(server).sort()).toEqual(['face', 'top']);
    expect(imagesIn(phone.picture(widget))).toHaveLength(2);
  });

  test.each([
    ['dark', ['night']],
    ['system', ['day', 'night']],
  ])('of the modes that a %s widget can be in', async (theme, names) => {
    const both = {
      type: 'picture-elements',
      image: '/local/day.png',
      dark_mode_image: '/local/night.png',
      elements: [],
    };
    const { phone, server } = await homeWith([both, ...cameras(3)], sending(small));
    const widget = await phone.addWidget({ ...ONE_A_PAGE, appearance: { theme } });
    expect(asked(server).sort()).toEqual(names);
    for (const dark of [false, true]) {
      phone.settings.dark = dark;
      expect(imagesIn(phone.picture(widget))).toHaveLength(1);
    }
  });

  test('when the first pictures are lower than was thought, and more cards move up', async () => {
    const strips = Array.from({ length: 40 }, (_, at) => file(`s${at}`));
    const { phone, server } = await homeWith(strips, sending(await flatPicture(400, 60)));
    const widget = await phone.addWidget(ONE_A_PAGE);
    const onPage = phone.report(widget).cards.filter(({ page }) => page === 1).length;
    expect(imagesIn(phone.picture(widget))).toHaveLength(onPage);
    expect(asked(server)).toHaveLength(onPage);
  });
});

describe('the store', () => {
  test('writes as little for a picture beside 250 others as for the first', async () => {
    const { phone, accountId } = await homeWith([], sending(small));
    let written = 0;
    phone.disk.beforeWrite = (_, { length }) => (written += length);
    const costs = Array.from({ length: 250 }, (_, at) => {
      written = 0;
      phone.app.reusePicture(phone.app.storePicture(accountId, `key-${100 + at}`, new Uint8Array(1)));
      return written;
    });
    expect(costs.at(-1)).toBe(costs[0]);
  });

  test('takes over the first release’s list, so that its files can still be deleted', async () => {
    const { phone, accountId } = await homeWith([], sending(small));
    const uri = 'file:///app/files/pictures/old';
    phone.disk.files.set(uri, small);
    phone.disk.stores.set(
      'cache',
      new Map([['picture-files', JSON.stringify([{ accountId, key: 'a', uri, bytes: 9 }])]]),
    );
    phone.kill();
    expect(phone.app.reusePicture(uri)).toBe(true);
    phone.kill();
    phone.app.clearPictures(accountId);
    expect([phone.disk.files.size, phone.disk.stores.get('cache').size]).toEqual([0, 0]);
  });

  test('keeps a file that has not changed, and Refresh finds one that has', async () => {
    const served = { tag: '"one"', bytes: small };
    const { phone, server } = await homeWith([file('plan')], serving(served));
    const widget = await phone.addWidget();
    const first = imagesIn(phone.picture(widget));
    await phone.tick(90);
    await phone.refresh(widget);
    expect([asked(server).length, imagesIn(phone.picture(widget))]).toEqual([3, first]);
    served.tag = '"two"';
    await phone.refresh(widget);
    expect(imagesIn(phone.picture(widget))).toEqual([...phone.disk.files.keys()]);
    expect(imagesIn(phone.picture(widget))).not.toEqual(first);
  });

  test('gives two widgets in step one download, and both a file that is there', async () => {
    const { phone, server } = await homeWith([camera(0)], sending(small));
    const widgets = [await phone.addWidget(), await phone.addWidget()];
    asked(server);
    await phone.tick(15);
    expect(asked(server)).toEqual(['c0']);
    for (const widget of widgets)
      expect(imagesIn(phone.picture(widget))).toEqual([...phone.disk.files.keys()]);
  });
});

describe('map tiles', () => {
  const map = { type: 'map', entities: ['person.resident'] };

  async function mapHome(answer, cards = [map]) {
    const tiles = await startServer(answer);
    const { phone, home } = await homeWith(cards, sending(small));
    phone.clock.stop();
    home.setState('person.resident', 'not_home', { latitude: 51.5007, longitude: -0.1246 });
    phone.app.updateSettings({ mapEnabled: true, tileTemplate: `${tiles.url}/{z}/{x}/{y}.png` });
    return { phone, tiles, widget: await phone.addWidget(ONE_A_PAGE) };
  }

  test('of a later page wait until it is shown', async () => {
    const { phone, tiles, widget } = await mapHome(sending(small), [camera(0), map]);
    await phone.tick(15);
    await phone.refresh(widget);
    expect(tiles.requests).toEqual([]);
    await phone.tap(widget, /^Next page/);
    expect(tiles.requests).not.toEqual([]);
    expect(imagesIn(phone.picture(widget))).toHaveLength(tiles.requests.length);
  });

  test.each([
    [429, { 'Retry-After': '7200' }, 2 * HOUR],
    [503, { 'Retry-After': '600' }, 10 * MINUTE],
    [
      429,
      { Date: 'Mon, 01 Jan 2001 00:00:00 GMT', 'Retry-After': 'Mon, 01 Jan 2001 03:00:00 GMT' },
      3 * HOUR,
    ],
    [429, { 'Retry-After': '9'.repeat(400) }, 7 * DAY],
    [429, { 'Retry-After': 'soon' }, HOUR],
    [429, {}, HOUR],
    [403, {}, HOUR],
  ])(
    'are not asked for after a %d with headers %#, by any widget or process',
    async (status, headers, ms) => {
      const { phone, tiles, widget } = await mapHome((_, response) =>
        response.writeHead(status, headers).end(),
      );
      expect(tiles.requests.splice(0)).not.toEqual([]);
      tiles.answer = sending(small);
      phone.kill();
      phone.clock.advance(ms - MINUTE);
      await phone.refresh(widget);
      await phone.addWidget({ width: 700 });
      expect(tiles.requests).toEqual([]);
      phone.clock.advance(2 * MINUTE);
      await phone.refresh(widget);
      expect(imagesIn(phone.picture(widget))).not.toEqual([]);
    },
  );

  test('of another host are asked for at once', async () => {
    const { phone, widget } = await mapHome((_, response) => response.writeHead(429).end());
    const other = await startServer(sending(small));
    phone.app.updateSettings({ tileTemplate: `${other.url}/{z}/{x}/{y}.png` });
    await phone.refresh(widget);
    expect(imagesIn(phone.picture(widget))).not.toEqual([]);
  });

  test('are not forced by Refresh, and after a week are only revalidated', async () => {
    const { phone, tiles, widget } = await mapHome(serving({ tag: '"one"', bytes: small }));
    const [count, first] = [tiles.requests.splice(0).length, imagesIn(phone.picture(widget))];
    for (let week = 0; week < 2; week += 1) {
      phone.kill();
      phone.clock.advance(6 * DAY);
      await phone.refresh(widget);
      expect(tiles.requests).toEqual([]);
      phone.clock.advance(2 * DAY);
      await phone.refresh(widget);
      const conditions = { 'if-none-match': '"one"', 'if-modified-since': new Date(0).toUTCString() };
      expect(tiles.requests.splice(0)).toMatchObject(Array(count).fill({ headers: conditions }));
      expect(imagesIn(phone.picture(widget))).toEqual(first);
    }
  });
});
