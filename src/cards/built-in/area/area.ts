import { defineCard, type Card, type CardContext, type CardKind } from '@/cards/core/card';
import { flagField, listField, rawField, textField } from '@/cards/core/fields';
import { resolveFeatures, type DrawFeature } from '@/cards/features/draw-feature';
import { controlArea } from '@/cards/kit/actions/control';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { cardSurface } from '@/cards/kit/layout/surface';
import { parseAspectRatio } from '@/cards/kit/pictures/aspect-ratio';
import { noticeCard } from '@/cards/kit/text/notice';
import { summaryTile, type SummaryTile } from '@/cards/kit/tile/summary-tile';
import { tileGist, tileSizing, type TileShape } from '@/cards/kit/tile/tile-layout';
import { actionControl, type Control } from '@/entities/actions';
import { namedColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { inArea, isPrimary, ofKind, withStates, type Item, type Rule } from '@/entities/inventory';
import { entryOf } from '@/entities/place';
import { readEntity } from '@/entities/read';
import * as v from '@/libraries/valibot';
import type { Color, Rect, SceneNode, Size } from '@/scene/nodes';
import { group, rect, whole } from '@/scene/shapes';
import { areaRegistry } from '@/snapshot/resources/registries';
import { drawBanner, type Banner } from './banner';
import { areaReading } from './readings';

const schema = v.object({
  area: v.pipe(v.string(), v.nonEmpty()),
  name: textField,
  color: rawField,
  display_type: textField,
  show_camera: flagField,
  aspect_ratio: textField,
  vertical: flagField,
  sensor_classes: listField(v.string()),
  alert_classes: listField(v.string()),
  exclude_entities: listField(v.string()),
  features: listField(v.unknown()),
  features_position: textField,
  navigation_path: textField,
  tap_action: rawField,
  image_tap_action: rawField,
});

type AreaConfig = v.InferOutput<typeof schema>;

/** A page with less room than this above the tile shows no picture. */
const LEAST_BANNER = 48;

export const areaCard: CardKind = defineCard(schema, (config, context) => {
  const { home, theme, locale } = context;
  const display = config.display_type ?? (config.show_camera ? 'camera' : 'picture');
  const isCompact = display === 'compact';
  const shape = {
    vertical: isCompact && config.vertical,
    features: config.features,
    inlineFeatures: config.features_position === 'inline',
  };
  const sizing = areaSizing(shape, isCompact);
  const area = entryOf(home, areaRegistry, config.area);
  if (!area) {
    const title = locale.t(home.read(areaRegistry) ? 'generated.areaNotFound' : 'card.loading');
    return { ...noticeCard(context, { icon: 'texture-box', title, detail: config.area }), ...sizing };
  }

  const members = (rule: Rule): Item[] =>
    withStates(
      home,
      inArea(home, area.id).filter(
        (each) => rule(each) && isPrimary(each) && !config.exclude_entities?.includes(each.id),
      ),
    );
  const name = config.name || area.name;
  const color = namedColor(theme, config.color) ?? namedColor(theme, 'state-icon') ?? theme.primary;
  const alertColor = namedColor(theme, 'orange') ?? theme.warning;
  const alertIcons = (config.alert_classes ?? []).flatMap(
    (kind) => alertIcon(context, members(ofKind('binary_sensor', kind))) ?? [],
  );
  const readings = (config.sensor_classes ?? []).flatMap(
    (kind) => areaReading(context, area, kind, members) ?? [],
  );
  const { navigation_path } = config;
  const action = config.tap_action ?? { action: navigation_path ? 'navigate' : 'none', navigation_path };
  const control = actionControl(context, action, undefined, name);
  const icon = area.icon ?? 'texture-box';
  const parts: SummaryTile = {
    ...shape,
    icon,
    color,
    badge: isCompact ? { icon: alertIcons[0], color: alertColor } : undefined,
    primary: name,
    secondary: readings.join(' · '),
    features: areaFeatures(config, context, color),
    ground: isCompact ? undefined : 'bare',
    control,
  };
  const tile = summaryTile(context, parts);
  if (isCompact) return { ...tile, ...sizing };

  const camera = display === 'camera' ? members(ofKind('camera'))[0]?.id : undefined;
  const picture = display === 'icon' ? undefined : area.picture;
  const pictureAction = config.image_tap_action ?? (camera && { action: 'more-info' });
  const pictureControl =
    (pictureAction ? actionControl(context, pictureAction, camera, camera ? undefined : name) : undefined) ??
    control;
  const banner = { camera, picture, icon, color, alertIcons, alertColor };
  const ratio = parseAspectRatio(config.aspect_ratio) ?? 16 / 9;
  return {
    ...sizing,
    height: (width) => width / ratio + tile.height(width),
    draw: (size) => drawWithBanner(context, size, tile, banner, pictureControl),
    forCell() {
      const badge = { icon: alertIcons[0], color: alertColor };
      const draw = (area: Rect): SceneNode[] => [
        group(area, drawBanner(context, whole(area), banner), { clip: theme.cardRadius }),
        ...controlArea(area, pictureControl, theme.cardRadius),
      ];
      const visuals = camera || picture ? [{ least: { width: 140, height: 80 }, acts: true, draw }] : [];
      return gistShape(theme, {
        ...tileGist(theme, { ...parts, color, badge, disc: true, body: control }),
        visuals,
      });
    },
    forPage(page) {
      if (page.height >= tile.height(page.width) + LEAST_BANNER) return undefined;
      const compact = summaryTile(context, { ...parts, ground: undefined });
      return compact.forPage?.(page) ?? compact;
    },
  };
});

function areaSizing(shape: TileShape, isCompact: boolean): Pick<Card, 'grid' | 'masonrySize'> {
  const { grid, masonrySize = 1 } = tileSizing(shape);
  const isInline = grid?.min_columns === 12;
  const rows = masonrySize + (isCompact ? 0 : isInline ? 3 : 2);
  return {
    grid: { ...grid, columns: isInline ? 12 : 6, rows, min_rows: rows },
    masonrySize: masonrySize + (isCompact ? 0 : 2),
  };
}

function alertIcon(context: CardContext, sensors: Item[]): string | undefined {
  const raised = sensors.find(({ entity }) => entity.state === 'on');
  const entity = raised && readEntity(context, raised.id);
  return entity && entityIcon(context, entity);
}

function areaFeatures(config: AreaConfig, context: CardContext, color: Color): DrawFeature[] {
  const host = {
    context,
    areaId: config.area,
    excludedEntities: config.exclude_entities,
    color,
    inline: config.features_position === 'inline',
  };
  return resolveFeatures(config.features ?? [], host);
}

function drawWithBanner(
  context: CardContext,
  size: Size,
  tile: Card,
  banner: Banner,
  control: Control | undefined,
): SceneNode[] {
  const tileHeight = Math.min(size.height, tile.height(size.width));
  const above = rect(0, 0, size.width, size.height - tileHeight);
  const below = rect(0, above.height, size.width, tileHeight);
  return [
    cardSurface(size, context.theme),
    ...(above.height > 0 ? [...drawBanner(context, above, banner), ...controlArea(above, control)] : []),
    group(below, tile.draw(below)),
  ];
}
