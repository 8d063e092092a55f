import { defineCard, type CardKind } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { flagField, listField, recordField, textField } from '@/cards/core/fields';
import { stillCard, stream } from '@/cards/custom/shared/camera-still';
import * as v from '@/libraries/valibot';

const webrtc: Upstream = {
  project: 'AlexxIT/WebRTC',
  release: '3.7.1',
  options: {
    followed: 'entity url poster title ui tap_action',
    nested: {
      streams: { followed: 'entity url', style: 'name icon mode media muted', unsupported: 'service' },
    },
    style: `mode media mse webrtc ice_servers server muted background intersection poster_remote live_indicator
      digital_ptz style`,
    unsupported: 'ptz shortcuts',
  },
};
const webrtcSchema = v.object({
  ...stream,
  poster: textField,
  title: textField,
  ui: flagField,
  tap_action: recordField,
  streams: listField(v.object(stream)),
});

export const webrtcCameraCard: CardKind = adapt(
  webrtc,
  defineCard(webrtcSchema, ({ entity, url, poster, title, ui, tap_action: action, streams }, context) => {
    // The card takes taps only with its own controls on, and its player's full screen is the server's to show.
    const acts = ui && action?.action && action.action !== 'fullscreen';
    const first = streams?.[0];
    const cameras = first ? [first.entity, first.url, poster] : [entity, url, poster];
    return stillCard(context, { cameras, title, tap: acts ? { action, entityId: entity } : undefined });
  }),
);
