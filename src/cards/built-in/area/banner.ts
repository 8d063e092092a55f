import type { CardContext } from '@/cards/core/card';
import { serverPicture } from '@/cards/kit/pictures/picture';
import { pictureFace } from '@/cards/kit/pictures/picture-face';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, group, rect, whole } from '@/scene/shapes';

const ALERT_SIZE = 24;
const ALERT_GAP = 8;

export interface Banner {
  camera?: string;
  picture?: string;
  /** Stands in for a picture. */
  icon: string;
  color: Color;
  alertIcons: string[];
  alertColor: Color;
}

/** The picture at the top of an area's card, with its alerts. */
export function drawBanner(context: CardContext, area: Rect, banner: Banner): SceneNode[] {
  const radius = context.theme.cardRadius;
  const photo = banner.camera
    ? pictureFace(context, { camera_image: banner.camera }).draw(area)
    : banner.picture && serverPicture(context, banner.picture, area);
  const face = photo || [
    box(area, { fill: faded(banner.color, 0.12) }),
    ...(area.height >= 32 ? [icon(area, banner.icon, banner.color, Math.min(48, area.height - 8))] : []),
  ];
  const alerts = banner.alertIcons
    .map((name, at) => ({
      name,
      spot: rect(ALERT_GAP + at * (ALERT_SIZE + ALERT_GAP), ALERT_GAP, ALERT_SIZE, ALERT_SIZE),
    }))
    .filter(({ spot }) => spot.x + spot.width <= area.width && spot.y + spot.height <= area.height)
    .flatMap(({ name, spot }) => [
      box(spot, { fill: banner.alertColor, radius: ALERT_SIZE / 2 }),
      icon(spot, name, '#ffffff', 16),
    ]);
  // The clip reaches below the picture, so that only the upper corners are rounded.
  const clip = whole({ width: area.width, height: area.height + radius });
  return [group(clip, [group(area, face, { clip: 0 })], { clip: radius }), ...alerts];
}
