import { expect, test } from 'vitest';
import { benchWith, tile } from './bench';

const bubble = (card_type: string, more: object) => ({ type: 'custom:bubble-card', card_type, ...more });
const opener = (name: string, navigation_path: string) => ({
  type: 'custom:mushroom-template-card',
  primary: name,
  tap_action: { action: 'navigate', navigation_path },
});

test('a pop-up is hidden until its hash is tapped, works, and leads back', async () => {
  const popUp = {
    type: 'vertical-stack',
    cards: [bubble('pop-up', { hash: '#way', name: 'Entrance' }), bubble('button', { entity: 'light.hall' })],
  };
  const links = bubble('horizontal-buttons-stack', { '1_link': '#way', '1_name': 'Way in' });
  const { tap, shown, home } = await benchWith([[links, { type: 'vertical-stack', cards: [popUp] }]]);
  expect(shown()).not.toContain('Hall');
  await tap('Go to Way in');
  expect(shown()).toMatch(/Entrance.*Hall|Hall.*Entrance/);
  await tap('Turn on Hall');
  expect(home.state('light.hall')?.state).toBe('on');
  await tap('Back');
  expect(shown()).toContain('Way in');
  expect(shown()).not.toContain('Hall');
});

test("a path with a hash opens another view's pop-up, and an empty hash closes it", async () => {
  const popUp = bubble('pop-up', { hash: '#way', cards: [tile('light.hall'), opener('Done', '#')] });
  const { tap, shown } = await benchWith([
    [opener('Far', '/lovelace/v1#way')],
    [opener('Second', 'v0'), popUp],
  ]);
  await tap('Go to Far');
  expect(shown()).toContain('Hall');
  await tap('Go to Done');
  expect(shown()).toContain('Second');
});

test("a Mushroom light's slider dims it", async () => {
  const light = {
    type: 'custom:mushroom-light-card',
    entity: 'light.living_room',
    show_brightness_control: true,
  };
  const { tap, home } = await benchWith([[light]]);
  await tap(/to 25%/);
  expect(home.state('light.living_room')?.attributes.brightness).toBe(64);
});
