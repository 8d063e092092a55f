import fc from 'fast-check';
import { expect, test } from 'vitest';
import { freeTaps } from '@/cards/kit/actions/free-taps';
import { drawCard, nodesOf, tapAt, testContext, testEntity } from '@/cards/testing';
import { contains, overlaps } from '@/scene/areas';
import { rect } from '@/scene/shapes';
import { pictureElementsCard } from './picture-elements';

const entities = [testEntity('light.lamp', 'on', { friendly_name: 'Lamp' })];
/** The picture is 200 by 100, from 1, 1. */
const draw = (elements, height) =>
  drawCard(
    pictureElementsCard(
      { image: '/local/plan.png', aspect_ratio: '2:1', elements },
      testContext({ entities }),
    ),
    202,
    height,
  );
const cat = (style) => ({ type: 'icon', icon: 'mdi:cat', style });

test.each([
  [{ left: '50%', top: '25%' }, [88, 13, 24]],
  [{ left: '10px', top: 20, transform: 'none' }, [10, 20, 24]],
  [{ right: 0, bottom: '10%', transform: 'translate(0, 0)' }, [176, 66, 24]],
  [{ left: '50%', top: '50%', transform: 'translate(-50%, -50%) scale(2, 2)' }, [76, 26, 48]],
  [{ left: '50%', top: '50%', '--mdc-icon-size': '40px' }, [80, 30, 40]],
])('an icon styled %j lies where CSS puts it', (style, expected) => {
  const [{ x, y, width }] = nodesOf(draw([cat(style)]), 'icon');
  expect([x - 1, y - 1, width]).toEqual(expected);
});

test('in a low card the elements stay on their points of the picture', () => {
  const [{ x, y }] = nodesOf(draw([cat({ left: '25%', top: '50%' })], 52), 'icon');
  expect([x + 12, y + 12]).toEqual([76, 26]);
});

test('conditions and CSS hide elements', () => {
  const when = (state) => ({
    type: 'conditional',
    conditions: [{ entity: 'light.lamp', state }],
    elements: [cat()],
  });
  expect(nodesOf(draw([when('on'), when('off'), cat({ display: 'none' })]), 'icon')).toHaveLength(1);
});

test('elements act, also beside a layer that covers the picture', () => {
  const nodes = draw([
    { type: 'image', image: '/local/glow.png', style: { left: '50%', top: '50%', width: '100%' } },
    {
      type: 'state-icon',
      entity: 'light.lamp',
      tap_action: { action: 'toggle' },
      style: { left: '20%', top: '50%' },
    },
    {
      type: 'service-button',
      title: 'All',
      service: 'light.turn_on',
      service_data: { entity_id: 'all' },
      style: { left: '80%', top: '50%' },
    },
  ]);
  expect(tapAt(nodes, 41, 51).tap).toMatchObject({ service: 'turn_off' });
  expect(tapAt(nodes, 161, 51).tap).toMatchObject({ service: 'turn_on', data: { entity_id: 'all' } });
});

test('tap areas never cross, and the topmost element keeps its middle', () => {
  const bounds = rect(0, 0, 300, 200);
  const [place, side] = [fc.integer({ min: 0, max: 150 }), fc.integer({ min: 10, max: 90 })];
  const areas = fc.array(fc.record({ x: place, y: place, width: side, height: side }), {
    minLength: 1,
    maxLength: 12,
  });
  const property = fc.property(areas, (all) => {
    const taps = freeTaps(
      all.map((area, at) => ({ area, control: { label: `${at}`, tap: { kind: 'open' } } })),
      bounds,
    );
    const top = all.at(-1);
    expect(tapAt(taps, top.x + top.width / 2, top.y + top.height / 2).label).toBe(`${all.length - 1}`);
    return taps.every(
      (tap, at) =>
        contains(bounds, tap) &&
        taps.slice(0, at).every((below) => contains(below, tap) || !overlaps(below, tap)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
