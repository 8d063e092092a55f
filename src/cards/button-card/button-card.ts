import { readEntity } from '@/entities/read';
import { actionControl } from '@/entities/actions';
import type { EntityState } from '@/home-assistant/entity';
import { clamp, partition } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { box, whole } from '@/scene/shapes';
import type { Card, CardContext, CardKind, RawConfig } from '../card';
import { isRecord, numberField, recordField, textField } from '../fields';
import { controlArea } from '../parts/control';
import { pixelsIn } from '../parts/css-length';
import { expanding } from '../parts/expansion';
import { missingEntityCard } from '../parts/notice';
import { cardSurface } from '../parts/surface';
import { actionKind } from '../parts/tile-controls';
import { spokenControl } from '../picture/spoken-control';
import { LeftToServer } from '../placeholder/left-to-server';
import { column } from '../stack/arrangements';
import { resolveAll } from '../stack/container';
import { tapActionOf } from './action';
import { faceOf, wordsOf } from './content';
import { drawFace, faceHeight } from './face';
import { lookOfButton, stylesOf } from './look';
import { hasScript } from './scripts';
import { inState, shownOptions } from './states';
import { withTemplates } from './templates';

/** A square button as wide as the widget would fill the page. */
const TALLEST = 120;
const LEAST_WIDTH = 48;

// The inner placeholder has the name, icon and entity that the templates give. Their variables are only
// defaults, often samples such as "Name of button", so it gets the card's own.
export const customButtonCard: CardKind = (config, context) =>
  resolveButton({ ...withTemplates(config, context), variables: config.variables }, context);

function resolveButton(base: RawConfig, context: CardContext): Card | null {
  const flags = Object.keys(base).filter((key) => /^show_(name|icon|state|label|entity_picture)$/.test(key));
  if (['entity', 'hidden', ...flags].some((key) => hasScript(base[key]))) throw new LeftToServer();
  if (base.hidden === true) return null;
  const entityId = v.parse(textField, base.entity)?.trim();
  const entity = entityId ? readEntity(context, entityId) : undefined;
  if (entityId && !entity) return missingEntityCard(context, entityId);

  const config = inState(base, entity);
  if (stylesOf(config, 'card').display === 'none') return null;
  if (config.color_type === 'blank-card') return gap(config, context);
  const content = [...shownOptions(config), ...(config.show_state ? ['units'] : [])];
  if (content.some((key) => hasScript(config[key]))) throw new LeftToServer();

  const fields = Object.entries(v.parse(recordField, config.custom_fields) ?? {});
  const [nested, others] = partition(fields, ([, field]) => isRecord(field) && !!field.card);
  if (nested.length === 0) return button(config, context, entity);
  // The cards in its fields are placed by CSS, so they follow the button in their order.
  const alone = { ...config, state: undefined, custom_fields: Object.fromEntries(others), headsCards: true };
  const cards = nested.map(([, field]) => (isRecord(field) ? field.card : undefined));
  return expanding(context, (spend) => {
    spend(JSON.stringify(cards).length);
    return column(resolveAll([alone, ...cards], context));
  });
}

function gap(config: RawConfig, context: CardContext): Card | null {
  const height = config.headsCards ? undefined : (pixelsIn(stylesOf(config, 'card').height) ?? 8);
  return height ? context.card({ type: 'custom:gap-card', height: Math.min(TALLEST, height) }) : null;
}

function button(config: RawConfig, context: CardContext, entity: EntityState | undefined): Card | null {
  const { theme } = context;
  const entityId = entity?.entityId;
  const look = lookOfButton(context, config, entity);
  const words = wordsOf(context, config, entity);
  const face = faceOf(context, config, entity, { words, look });
  const name = words.name ?? words.label ?? iconName(config.icon) ?? context.locale.t('custom.button');
  const tap = tapActionOf(context, config, entityId, '');
  if (!face.drawIcon && face.lines.length === 0 && !look.fill) {
    if (tap.action.action === 'none' || config.headsCards) return gap(config, context);
    // Its looks are all in CSS, and an empty box would not tell what it does.
    throw new LeftToServer();
  }
  const control = spokenControl(context, tap.action, { entityId: tap.entityId, name, state: words.state });
  const iconTap = actionKind(config.icon_tap_action)
    ? tapActionOf(context, config, entityId, 'icon_')
    : undefined;
  const iconControl = iconTap && actionControl(context, iconTap.action, iconTap.entityId, name);
  const isPending = !!entityId && context.home.isPending(entityId);
  const border = isPending ? look.iconColor : look.border;
  return {
    masonrySize: v.parse(numberField, config.card_size) ?? 3,
    leastWidth: face.lines.length > 0 ? 64 : LEAST_WIDTH,
    height: (width) => wantedHeight(config, width, faceHeight(face, width)),
    draw(size) {
      const { nodes, iconArea } = drawFace(face, size);
      const surface = cardSurface(size, theme);
      return [
        { ...surface, fill: look.fill ?? surface.fill },
        ...(border ? [box(whole(size), { border, radius: theme.cardRadius })] : []),
        ...nodes,
        ...controlArea(whole(size), control, theme.cardRadius),
        ...(iconArea ? controlArea(iconArea, iconControl) : []),
      ];
    },
  };
}

/** A set height or ratio counts where it leaves the content its room. */
function wantedHeight(config: RawConfig, width: number, needed: number): number {
  const [across = NaN, down = 1] = String(config.aspect_ratio).split(/[/:]/).map(Number);
  const wanted = pixelsIn(stylesOf(config, 'card').height) ?? (width * down) / across;
  return wanted > 0 ? clamp(wanted, Math.min(needed, 64), Math.max(needed, TALLEST)) : needed;
}

/** What a screen reader calls a button that has no words. */
function iconName(icon: unknown): string | undefined {
  return v.parse(textField, icon)?.replace(/^\w+:/, '').replace(/-/g, ' ');
}
