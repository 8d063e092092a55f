import { defineCard, type CardKind } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { listField, optional, rawField, textField } from '@/cards/core/fields';
import { stillCard, stream } from '@/cards/custom/shared/camera-still';
import * as v from '@/libraries/valibot';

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
