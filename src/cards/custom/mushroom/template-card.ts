import type { Card, CardContext, CardKind, RawConfig } from '@/cards/core/card';
import { flagField, listField, rawField, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { unlessScripted } from '@/cards/custom/shared/scripted';
import { resolveFeatures, type DrawFeature } from '@/cards/features/draw-feature';
import { spokenAction, type ActionSubject } from '@/cards/kit/actions/spoken-action';
import { blankCard } from '@/cards/kit/layout/blank-card';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard } from '@/cards/kit/layout/block-card';
import { placeholderCard } from '@/cards/kit/placeholder/placeholder';
import { tileControls } from '@/cards/kit/tile/tile-controls';
import type { TileControls } from '@/cards/kit/tile/tile-layout';
import { entityName } from '@/entities/name';
import type { EntityState } from '@/home-assistant/entity';
import { omit } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { inset, whole } from '@/scene/shapes';
import { inactiveColor, mushroomColor } from './colors';
import { PICTURE_AREA } from './entity-card';
import { mushroomLayout } from './layout';
import { symbolOf, templated } from './templates';
import { mushroom, WHOLE_CONFIG } from './upstream';

const schema = v.object({
  area: textField,
  layout: textField,
  vertical: flagField,
  multiline_secondary: flagField,
  tap_action: rawField,
  icon_tap_action: rawField,
  // A toggle that is kept behind one of these does not spread to the whole row.
  hold_action: rawField,
  double_tap_action: rawField,
  icon_hold_action: rawField,
  icon_double_tap_action: rawField,
  features: listField(v.unknown()),
  features_position: textField,
});

type Config = v.InferOutput<typeof schema>;

const SINCE_5 = ['area', 'badge_text', 'color', 'features', 'icon_tap_action', 'vertical'];
const NO_ACTION = { action: 'none' };
/** Unlike a tile's icon, it does not run a script. */
const ICON_ACTS =
  /^(automation|(input_)?button|fan|group|humidifier|input_boolean|light|scene|switch|valve)\./;

/** Since Mushroom 5 the card is a tile. The legacy one has a single action, and always a disc. */
export const templateCard: CardKind = mushroom(
  {
    followed: WHOLE_CONFIG,
    choices: { features_position: 'bottom inline' },
    style: 'card_mod fill_container',
  },
  unlessScripted((raw, context) => resolve(raw, context, false)),
);
export const legacyTemplateCard: CardKind = mushroom(
  { followed: WHOLE_CONFIG, choices: { layout: 'default horizontal vertical' } },
  unlessScripted((raw, context) => resolve(omit(raw, SINCE_5), context, true)),
);

function resolve(raw: RawConfig, context: CardContext, isLegacy: boolean): Card {
  const { theme } = context;
  const config = v.parse(schema, raw);
  const options = templated(raw, context);
  const { entity, read, lacks } = options;
  const [primary, secondary] = [read('primary'), read('secondary')];
  const symbol = symbolOf(context, options);
  const chosenColor = mushroomColor(theme, read('color') || read('icon_color'));
  const color = chosenColor ?? (isLegacy ? theme.text : inactiveColor(theme));
  const badge = {
    icon: read('badge_icon'),
    text: read('badge_text'),
    color: mushroomColor(theme, read('badge_color')) ?? inactiveColor(theme),
  };
  const name = primary || (entity ? entityName(context, entity) : secondary);
  const host = entity ? { entity, name } : config.area ? { areaId: config.area } : undefined;
  const features = host
    ? resolveFeatures(config.features ?? [], { ...host, context, color: chosenColor ?? theme.primary })
    : [];

  if (lacks('primary') || (!primary && lacks('secondary')))
    return { ...placeholderCard(raw, context), grid: { columns: 6 } };
  if (!primary && !secondary && !symbol.icon) {
    return features.length > 0 ? featuresOnly(context, features) : blankCard({ columns: 6 });
  }

  const subject = { entityId: entity?.entityId, name, state: secondary === name ? undefined : secondary };
  const actions = symbol.icon ? config : { ...config, icon_tap_action: NO_ACTION };
  const controls = controlsOf(context, actions, subject, isLegacy ? undefined : entity, isLegacy);
  const vertical = config.vertical ?? config.layout === 'vertical';
  const card = mushroomLayout(theme, {
    ...controls,
    icon: symbol.icon ?? '',
    hidesIcon: !symbol.icon,
    picture: symbol.picture(PICTURE_AREA),
    color,
    disc: isLegacy || 'icon_color' in raw || Boolean(controls.row ?? controls.iconControl),
    badge,
    pending: entity && context.home.isPending(entity.entityId),
    primary,
    secondary,
    wrapsSecondary: config.multiline_secondary,
    vertical,
    features,
    inlineFeatures: isLegacy
      ? config.layout === 'horizontal'
      : !vertical && features.length > 0 && config.features_position === 'inline',
  });
  return { ...card, grid: { ...card.grid, min_columns: 2, columns: card.grid?.columns === 12 ? 12 : 6 } };
}

function controlsOf(
  context: CardContext,
  config: Config,
  subject: ActionSubject,
  tileEntity: EntityState | undefined,
  isLegacy: boolean,
): TileControls {
  if (tileEntity) {
    const usual = ICON_ACTS.test(tileEntity.entityId) ? undefined : NO_ACTION;
    return tileControls(
      context,
      tileEntity,
      { ...config, icon_tap_action: config.icon_tap_action ?? usual },
      subject,
    );
  }
  return {
    body: spokenAction(context, config.tap_action, isLegacy ? 'toggle' : 'none', subject),
    iconControl: spokenAction(context, config.icon_tap_action, 'none', subject),
  };
}

function featuresOnly(context: CardContext, features: DrawFeature[]): Card {
  function layOut(width: number): Block {
    const size = { width, height: 42 };
    const rows = features.map((feature) => ({ ...size, nodes: feature(inset(whole(size), 12, 0)) }));
    return padded(stacked(rows, 12), { top: 7, bottom: 7 });
  }
  return blockCard(context, { layOut, grid: { columns: 6 } });
}
