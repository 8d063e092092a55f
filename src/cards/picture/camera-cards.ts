import { entityName } from '@/entities/name';
import { domainOf, isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { defineCard, type Card, type CardContext, type CardKind } from '../card';
import { adapt, type Options, type Upstream } from '../declared-options';
import { flagField, listField, optional, rawField, recordField, textField } from '../fields';
import { missingEntityCard } from '../parts/notice';
import { LeftToServer } from '../placeholder/left-to-server';
import { pictureFace } from './picture-face';
import { captionFooter, pictureLayout } from './picture-layout';
import { spokenControl } from './spoken-control';

interface Still {
  /** The first that is a camera's id is shown. */
  cameras: (string | undefined)[];
  title?: string;
  aspectRatio?: string;
  /** The camera's dialog is not this card's player, so without an action a tap opens the view. */
  tap?: { action: unknown; entityId?: string };
}

/** A card that plays video shows its camera's still. One that names only a stream is left to the server. */
function stillCard(context: CardContext, { cameras, title, aspectRatio, tap }: Still): Card {
  const entityId = cameras.find((id) => isEntityId(id) && domainOf(id) === 'camera');
  if (!entityId) throw new LeftToServer();
  const entity = context.home.state(entityId);
  if (!entity) return missingEntityCard(context, entityId);
  const face = pictureFace(context, { camera_image: entityId, aspect_ratio: aspectRatio });
  const name = title ?? entityName(context, entity);
  const control = spokenControl(context, tap?.action, { entityId: tap?.entityId, name });
  return pictureLayout(context.theme, face, control, captionFooter(title, undefined));
}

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

const stream = { entity: textField, url: textField };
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

const cameraOptions: Options = {
  followed: 'camera_entity title',
  nested: {
    webrtc_card: { followed: 'entity' },
    capabilities: { followed: 'disable disable_except' },
    image: { choices: { mode: 'auto camera' }, unsupported: 'url entity' },
  },
  style: `id icon engine live_provider go2rtc jsmpeg frigate motioneye reolink proxy cast media dimensions
    dependencies triggers ptz always_error_if_entity_unavailable`,
};

/** What happens only while someone works the player, so never before a tap has opened it. */
const IN_PLAYER = 'fullscreen expand key microphone call';
const whileInPlayer: Options = {
  nested: {
    conditions: { choices: { condition: IN_PLAYER } },
    triggers: { choices: { trigger: IN_PLAYER } },
  },
  unsupported: 'trigger condition',
};

const advanced: Upstream = {
  project: 'dermotduffy/advanced-camera-card',
  release: '8.3.0',
  options: {
    nested: {
      cameras: cameraOptions,
      cameras_global: cameraOptions,
      dimensions: { followed: 'aspect_ratio_mode aspect_ratio', style: 'height' },
      view: {
        choices: { default: 'auto live' },
        style:
          'camera_select interaction_seconds default_reset render_entities theme dim triggers keyboard_shortcuts issues',
        unsupported: 'actions default_cycle_camera',
      },
      live: { nested: { display: { choices: { mode: 'single' } } }, unsupported: 'actions' },
      automations: whileInPlayer,
      overrides: whileInPlayer,
    },
    style: `menu status_bar media_gallery media_viewer image timeline folders performance profiles debug editor
      card_id remote_control`,
    unsupported: 'elements',
  },
};

const cameraSchema = v.object({
  camera_entity: textField,
  title: textField,
  webrtc_card: optional(v.object(stream)),
  capabilities: optional(v.object({ disable: listField(v.string()), disable_except: listField(v.string()) })),
});
const advancedSchema = v.object({
  cameras: listField(cameraSchema),
  cameras_global: optional(cameraSchema),
  dimensions: optional(v.object({ aspect_ratio_mode: textField, aspect_ratio: rawField })),
});

/** Also under its earlier name, frigate-card. It opens with its first camera that may be watched live. */
export const advancedCameraCard: CardKind = adapt(
  advanced,
  defineCard(advancedSchema, ({ cameras = [], cameras_global: all, dimensions }, context) => {
    const camera = cameras.find(({ capabilities = all?.capabilities }) => {
      const { disable = [], disable_except: only = [] } = capabilities ?? {};
      return !disable.includes('live') && (only.length === 0 || only.includes('live'));
    });
    const isStatic = dimensions?.aspect_ratio_mode === 'static';
    return stillCard(context, {
      cameras: [camera?.camera_entity, camera?.webrtc_card?.entity, camera && all?.camera_entity],
      title: camera?.title ?? all?.title,
      aspectRatio: isStatic ? [dimensions.aspect_ratio ?? '16:9'].flat().join(':') : undefined,
    });
  }),
);
