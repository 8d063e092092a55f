import sharp from 'sharp';
import { describe, expect, inject, test } from 'vitest';
import { signedInPhone } from '../setup/signed-in-phone';
import { flatPicture, homeWith, imagesIn, sending, startServer, TOKEN } from './servers';

const camera = { type: 'picture-entity', entity: 'camera.garden' };
const file = (image) => ({ type: 'picture', image });
const small = await flatPicture(320, 180);
const MINUTE = 60_000;

const shown = (phone, widget) => imagesIn(phone.picture(widget));
async function sizesShown(phone, widget) {
  const files = shown(phone, widget).map((uri) => sharp(phone.disk.files.get(uri)).metadata());
  return (await Promise.all(files)).map(({ width, height }) => [width, height]);
}
function later(phone, widget, ms = MINUTE) {
  phone.clock.advance(ms);
  return phone.refresh(widget);
}

describe('requests', () => {
  test('a camera is asked with the account’s credentials, at the size shown', async () => {
    const { phone, server } = await homeWith([camera], sending(small));
    const widget = await phone.addWidget({ width: 380, height: 500 });
    expect(server.requests.map(({ path }) => path)).toEqual([
      '/api/camera_proxy/camera.garden?width=768&height=432',
    ]);
    expect(server.requests[0].headers).toMatchObject({
      authorization: `Bearer ${TOKEN}`,
      'x-access': 'secret-header',
    });
    expect(await sizesShown(phone, widget)).toEqual([[320, 180]]);
  });

  test('a rotating token is never sent, and only a new state fetches an image entity again', async () => {
    const tile = { type: 'tile', entity: 'image.photo_frame', show_entity_picture: true };
    const { phone, server, home } = await homeWith([tile], sending(small));
    const show = (state, token) =>
      home.setState('image.photo_frame', state, {
        entity_picture: `/api/image_proxy/image.photo_frame?token=${token}`,
      });
    show('2026-01-01T00:00:00+00:00', 'one');
    const widget = await phone.addWidget();
    show('2026-01-01T00:00:00+00:00', 'two');
    await phone.tick(15);
    expect(server.requests).toHaveLength(1);
    show('2026-01-02T00:00:00+00:00', 'three');
    await phone.tick(15);
    expect(server.requests.map(({ path }) => path)).toEqual(
      Array(2).fill('/api/image_proxy/image.photo_frame'),
    );
    expect([...phone.disk.files.keys()]).toEqual(shown(phone, widget));
  });

  test('another host is not asked, and the server’s own full address is', async () => {
    const stranger = await startServer(sending(small));
    const addresses = (own) => [
      `${stranger.url}/a.png`,
      `${stranger.url.slice(5)}/b.png`,
      `${own}/local/c.png`,
    ];
    const { phone, server } = await homeWith((own) => addresses(own).map(file), sending(small));
    const widget = await phone.addWidget({ height: 900 });
    expect(stranger.requests).toEqual([]);
    expect(server.requests.map(({ path, headers }) => [path, headers.authorization])).toEqual([
      ['/local/c.png', undefined],
    ]);
    expect(phone.report(widget).cards.map(({ drawn }) => drawn)).toEqual([
      'placeholder',
      'placeholder',
      'native',
    ]);
  });

  test('the token stays off a path that climbs out of the API', async () => {
    const paths = ['/api/../a.png', '/api/%2E%2e/b.png', '/api/..%2fc.png', '/api/d..e.png'];
    const { phone, server } = await homeWith(paths.map(file), sending(small));
    await phone.addWidget({ height: 1200 });
    const signed = server.requests.filter(({ headers }) => headers.authorization);
    expect(server.requests).toHaveLength(4);
    expect(signed.map(({ path }) => path)).toEqual(['/api/d..e.png']);
  });

  test('a redirect to another origin gets nothing', async () => {
    const stranger = await startServer(sending(small));
    const { phone, server } = await homeWith([camera], (_, response) =>
      response.writeHead(302, { Location: `${stranger.url}/a.png` }).end(),
    );
    const widget = await phone.addWidget();
    expect(server.requests).toHaveLength(1);
    expect(stranger.requests).toEqual([]);
    expect(phone.report(widget).texts).toContain('Picture unavailable');
  });

  test('a rejection is not retried until the account’s pictures are cleared', async () => {
    const { phone, server, accountId } = await homeWith([camera], (_, response) =>
      response.writeHead(401).end(),
    );
    const widget = await phone.addWidget();
    phone.kill();
    await later(phone, widget, 120 * MINUTE);
    expect(server.requests.filter(({ headers }) => headers.authorization)).toHaveLength(1);
    server.answer = sending(small);
    phone.app.clearPictures(accountId);
    await later(phone, widget);
    expect(shown(phone, widget)).toHaveLength(1);
  });
});

describe('what reaches the decoder', () => {
  test('a 4K camera that ignores the size asked for is stored at the size shown', async () => {
    const { phone } = await homeWith([camera], sending(await flatPicture(3840, 2160, 'jpeg')));
    const widget = await phone.addWidget({ width: 380, height: 500 });
    expect(await sizesShown(phone, widget)).toEqual([[768, 432]]);
    expect([...phone.disk.files.keys()]).toEqual(shown(phone, widget));
  });

  test('a picture that a camera has padded is shown', async () => {
    const padded = Buffer.concat([await flatPicture(320, 180, 'jpeg'), Buffer.alloc(64)]);
    const { phone } = await homeWith([camera], sending(padded));
    expect(await sizesShown(phone, await phone.addWidget())).toEqual([[320, 180]]);
  });

  test('a photo that was taken upright is shown upright, though taller than the page', async () => {
    const photo = await sharp(await flatPicture(400, 200, 'jpeg'))
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { phone } = await homeWith([file('/local/photo.jpg')], sending(photo));
    expect(await sizesShown(phone, await phone.addWidget())).toEqual([[200, 400]]);
  });

  function endless(_, response) {
    const pour = () => response.write(Buffer.alloc(1 << 20));
    response.on('drain', pour);
    pour();
  }

  test.each([
    ['too many pixels', async () => sending(await flatPicture(6000, 4000))],
    ['SVG', () => sending(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'))],
    ['TIFF', async () => sending(await sharp(small).tiff().toBuffer())],
    ['a login page', () => sending(Buffer.from('<html>Sign in</html>'))],
    ['a file that is half written', () => sending(small.subarray(0, small.length / 2))],
    ['nothing', () => sending(Buffer.alloc(0))],
    ['a stream without an end', () => endless],
    [
      'a reply that breaks off',
      () => (_, response) => response.write(small.subarray(0, 60), () => response.destroy()),
    ],
  ])('refused: %s', async (_, answer) => {
    const { phone } = await homeWith([camera], await answer());
    const widget = await phone.addWidget();
    expect(phone.report(widget).texts).toEqual(
      expect.arrayContaining(['Picture unavailable', 'Garden camera']),
    );
    expect(phone.disk.files.size).toBe(0);
  });
});

describe('slow and broken pictures', () => {
  test('the view is drawn while a picture hangs, and stays online when it times out', async () => {
    const cards = [{ type: 'tile', entity: 'light.garden' }, camera, file('/local/a.png')];
    const { phone, server } = await homeWith(
      cards,
      (request, response) => request.url === '/local/a.png' && response.end(small),
    );
    const widget = await phone.placeWidget({ height: 700 });
    phone.clock.stop();
    const saved = phone.configureWidget(widget);
    await expect.poll(() => [server.requests.length, phone.disk.files.size]).toEqual([2, 1]);
    expect(JSON.stringify(phone.picture(widget))).toContain('Turn on Garden');
    phone.clock.advance(9000);
    await saved;
    expect(shown(phone, widget)).toHaveLength(1);
    expect(phone.report(widget).footer).toMatch(/^updated just now/);
  });

  test('the last good picture stays, marked as old until the camera answers again', async () => {
    const { phone, server } = await homeWith([camera], sending(small));
    const widget = await phone.addWidget();
    const isMarked = () => JSON.stringify(phone.report(widget).scene).includes('clock-alert-outline');
    const [good, stamp] = [shown(phone, widget), phone.report(widget).cards[0].texts[0]];
    expect(isMarked()).toBe(false);

    server.answer = (_, response) => response.writeHead(500).end();
    await later(phone, widget, 5 * MINUTE);
    expect([shown(phone, widget), isMarked()]).toEqual([good, true]);
    expect(phone.report(widget).cards[0].texts[0]).toContain(stamp);

    server.answer = sending(small);
    await later(phone, widget);
    expect(isMarked()).toBe(false);
    phone.clock.advance(30 * MINUTE);
    expect(isMarked()).toBe(true);
  });
});

describe('the store', () => {
  test('a file that has gone is fetched again, or else gives way to the icon', async () => {
    const { phone, server } = await homeWith([file('/local/a.png')], sending(small));
    const widget = await phone.addWidget();
    phone.disk.files.clear();
    await later(phone, widget);
    expect(await sizesShown(phone, widget)).toEqual([[320, 180]]);
    phone.disk.files.clear();
    server.answer = (_, response) => response.writeHead(404).end();
    await later(phone, widget);
    expect(shown(phone, widget)).toEqual([]);
  });

  test('it keeps within its count and its bytes, and what it evicts is no longer drawn', async () => {
    const { phone, accountId } = await homeWith([file('/local/a.png')], sending(small));
    const widget = await phone.addWidget();
    const { storePicture, PICTURE_BOUNDS } = phone.app;
    for (let at = 0; at < PICTURE_BOUNDS.files; at += 1)
      storePicture(accountId, `small-${at}`, new Uint8Array(1));
    expect(phone.disk.files.size).toBe(PICTURE_BOUNDS.files);
    expect(imagesIn(phone.report(widget).tree)).toEqual([]);
    for (let at = 0; at < 5; at += 1)
      storePicture(accountId, `large-${at}`, new Uint8Array(PICTURE_BOUNDS.bytes / 4));
    expect(phone.disk.files.size).toBe(4);
  });

  test('clearing one account leaves another’s pictures', async () => {
    const { phone, accountId } = await homeWith([camera], sending(small));
    const widget = await phone.addWidget();
    const other = phone.app.storePicture('other', 'key', small);
    phone.app.clearPictures(accountId);
    expect([...phone.disk.files.keys()]).toEqual([other]);
    expect(imagesIn(phone.report(widget).tree)).toEqual([]);
  });
});

test('real Home Assistant serves its cameras and media sources to a user who is no administrator', async () => {
  const cards = [
    { type: 'picture-entity', entity: 'camera.demo_camera' },
    { type: 'tile', entity: 'camera.demo_camera_png', show_entity_picture: true },
    file({ media_content_id: 'media-source://camera/camera.demo_camera_without_stream' }),
    file('/static/icons/favicon-192x192.png'),
  ];
  const dashboard = { views: [{ type: 'sections', sections: [{ type: 'grid', cards }] }] };
  const phone = await signedInPhone(inject('homeAssistant'), {
    network: { answer: ({ type }) => (type === 'lovelace/config' ? dashboard : undefined) },
  });
  const widget = await phone.addWidget({ height: 1200, dashboardPath: 'lovelace' });
  expect(await sizesShown(phone, widget)).toHaveLength(cards.length);
  expect(phone.requests.filter((request) => /token=|authSig=/.test(request.url))).toEqual([]);
});
