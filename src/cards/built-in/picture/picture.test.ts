import { expect, test } from 'vitest';
import { cardKind } from '@/cards/registry';
import { drawCard, nodesOf, TEST_NOW, testContext, testEntity } from '@/cards/testing';
import { darkTheme } from '@/scene/theme';
import { picture } from '@/snapshot/resources/picture';

const entities = [
  testEntity('light.lamp', 'off', { friendly_name: 'Lamp' }),
  testEntity('camera.door', 'idle'),
  testEntity('person.one', 'home', { entity_picture: '/local/face.png' }),
];
const PATHS = [
  '/local/a.png',
  '/local/on.png',
  '/local/off.png',
  '/local/face.png',
  '/api/camera_proxy/camera.door',
];
const resources = PATHS.map((path) => [
  picture({ path, width: 202 }),
  { uri: path, width: 400, height: 100, fetchedAt: TEST_NOW },
]);

function resolve(type, config, overrides) {
  const context = testContext({ entities, resources }, overrides);
  const card = cardKind(type)({ type, ...config }, context);
  const nodes = drawCard(card, 202);
  return { card, nodes, images: nodesOf(nodes, 'image'), readKeys: context.home.readKeys };
}
const lamp = (options) =>
  resolve('picture-entity', { entity: 'light.lamp', image: '/local/a.png', ...options });
const isVeiled = ({ nodes }) => nodesOf(nodes, 'box').some(({ fill }) => fill === '#70707099');

test.each([
  ['cover', [800, 200]],
  ['contain', [200, 50]],
  ['fill', [200, 200]],
])('a wide picture in a square with %s', (fit_mode, size) => {
  const [{ width, height }] = lamp({ aspect_ratio: '1:1', fit_mode }).images;
  expect([width, height]).toEqual(size);
});

test.each([undefined, 'wide', '0', '16:0'])('with the ratio %s the picture’s own holds', (aspect_ratio) => {
  expect(lamp({ aspect_ratio }).card.height(202)).toBe(52);
});

test('the state’s picture is shown and the others are kept at hand; the fallback is grey while off', () => {
  const byState = lamp({ state_image: { on: '/local/on.png', off: { media_content_id: '/local/off.png' } } });
  expect([byState.images[0].uri, isVeiled(byState)]).toEqual(['/local/off.png', false]);
  expect(byState.readKeys).toContain('picture/256//local/on.png');
  const fallback = lamp({ state_image: { on: '/local/on.png' } });
  expect([fallback.images[0].uri, isVeiled(fallback)]).toEqual(['/local/a.png', true]);
});

test('a person needs no image, a light does', () => {
  expect(resolve('picture-entity', { entity: 'person.one' }).images[0].uri).toBe('/local/face.png');
  expect(() => resolve('picture-entity', { entity: 'light.lamp' })).toThrow('names no picture');
});

test('dark mode has its own picture', () => {
  const config = { image: '/local/a.png', dark_mode_image: '/local/off.png' };
  expect(resolve('picture-elements', config, { theme: darkTheme }).images[0].uri).toBe('/local/off.png');
});

test('a glance’s lamp switches unless dialogs are forced', () => {
  const tapOf = (options) =>
    nodesOf(
      resolve('picture-glance', { image: '/local/a.png', entities: ['light.lamp'], ...options }).nodes,
      'tap',
    ).at(-1).tap;
  expect(tapOf()).toMatchObject({ kind: 'call', service: 'turn_on' });
  expect(tapOf({ force_dialog: true })).toEqual({ kind: 'open', entityId: 'light.lamp' });
});

test.each([
  ['custom:webrtc-camera', { url: 'rtsp://camera.invalid/1', poster: 'camera.door' }],
  ['custom:webrtc-camera', { streams: [{ entity: 'camera.door' }] }],
  [
    'custom:frigate-card',
    {
      cameras: [
        { camera_entity: 'camera.other', capabilities: { disable_except: ['substream'] } },
        { camera_entity: 'camera.door' },
      ],
    },
  ],
  ['custom:advanced-camera-card', { cameras: [{ camera_entity: 'camera.door' }] }],
])('%s shows its camera’s still', (type, config) => {
  expect(resolve(type, config).images[0].uri).toBe('/api/camera_proxy/camera.door');
});

test('the dark theme’s picture is asked for in the light theme, which is what a refresh draws', () => {
  const { readKeys, images } = lamp({ dark_mode_image: '/local/off.png' });
  expect(images.map(({ uri }) => uri)).toEqual(['/local/a.png']);
  expect(readKeys).toContain(picture({ path: '/local/off.png', width: 202 }).key);
});

test("a camera's time lies on a picture that is lower than its card", () => {
  const config = { entity: 'camera.door', aspect_ratio: '1:1', fit_mode: 'contain' };
  const {
    nodes,
    images: [image],
  } = resolve('picture-entity', config);
  const time = nodesOf(nodes, 'text').find(({ text }) => text === '12:00');
  expect(time.y).toBeGreaterThan(image.y);
  expect(time.y + time.height).toBeLessThan(image.y + image.height);
});
