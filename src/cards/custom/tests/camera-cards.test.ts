import { expect, test } from 'vitest';
import { createCardContext } from '@/cards/registry/resolve-card';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';

const entities = [testEntity('camera.door', 'idle')];
const nodes = (config) => drawCard(createCardContext(testContext({ entities })).card(config));
const webrtc = (options) => ({ type: 'custom:webrtc-camera', entity: 'camera.door', ...options });
const advanced = (options) => ({
  type: 'custom:advanced-camera-card',
  cameras: [{ camera_entity: 'camera.door' }],
  ...options,
});

test.each([
  [webrtc({ entity: undefined, url: 'rtsp://camera.invalid/1' }), 'placeholder'],
  [webrtc({ ptz: { service: 'onvif.ptz' } }), 'placeholder'],
  [webrtc({ muted: true, mode: 'mse' }), 'native'],
  [advanced({ view: { default: 'clips' } }), 'placeholder'],
  [advanced({ live: { display: { mode: 'grid' } } }), 'placeholder'],
  [advanced({ cameras_global: { image: { url: '/local/plan.png' } } }), 'placeholder'],
  [advanced({ overrides: [{ conditions: [{ condition: 'state', entity: 'light.hall' }] }] }), 'placeholder'],
  [advanced({ automations: [{ triggers: [{ trigger: 'fullscreen' }] }], menu: { style: 'none' } }), 'native'],
  [advanced({ cameras: [{ id: 'door' }], cameras_global: { camera_entity: 'camera.door' } }), 'native'],
])('%j is drawn as %s', (config, drawn) => {
  expect(nodes(config)[0].card.drawn).toBe(drawn);
});

test.each([
  [true, 'call'],
  [false, 'open'],
])('with ui %s, the tap action of webrtc-camera is to %s', (ui, kind) => {
  const tap_action = {
    action: 'perform-action',
    perform_action: 'light.turn_on',
    target: { entity_id: 'light.hall' },
  };
  expect(nodesOf(nodes(webrtc({ ui, tap_action })), 'tap').map(({ tap }) => tap.kind)).toEqual([kind]);
});
