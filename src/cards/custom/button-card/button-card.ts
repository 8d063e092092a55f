import type { Card, CardContext, CardKind, RawConfig } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { expanding } from '@/cards/core/expansion';
import { isRecord, numberField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { lockedCard } from '@/cards/custom/shared/locked';
import { hasScript } from '@/cards/custom/shared/scripted';
import { controlArea } from '@/cards/kit/actions/control';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { column } from '@/cards/kit/layout/arrangements';
import { resolveAll } from '@/cards/kit/layout/container';
import { pixelsIn } from '@/cards/kit/layout/css-length';
import { cardSurface } from '@/cards/kit/layout/surface';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { actionControl } from '@/entities/actions';
import { readEntity } from '@/entities/read';
import { clamp, partition } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { box, whole } from '@/scene/shapes';
import { cardTapOf, iconTapOf } from './action';
import { faceOf, shownFields, wordsOf, type Words } from './content';
import { drawFace, faceHeight, type Face } from './face';
import { isHiddenPart, lookOfButton, stylesOf, type Look } from './look';
import { BUTTON_CARD } from './options';
import { inState, shownOptions } from './states';
import { withTemplates } from './templates';

/** A square button as wide as the widget would fill the page. */
const TALLEST = 120;
const LEAST_WIDTH = 48;

const SECTION_GRID = { columns: 6, rows: 2, min_columns: 1, min_rows: 1 };
const DEFAULTS = { show_icon: true, show_units: true };

export const customButtonCard: CardKind = adapt(BUTTON_CARD, (config, context) =>
  resolveButton({ ...DEFAULTS, ...withTemplates(config, context) }, context),
);

function resolveButton(base: RawConfig, context: CardContext): Card | null {
  if (hasScript([base.entity, base.hidden])) throw new LeftToServer();
  if (base.hidden) return null;
  const entityId = v.parse(textField, base.entity)?.trim();
  const entity = entityId ? readEntity(context, entityId) : undefined;
  if (entityId && !entity && !context.home.isFetched(entityId)) return missingEntityCard(context, entityId);

  const config = inState(base, entity);
  if (isHiddenPart(config, 'card')) return null;
  if (config.color_type === 'blank-card') return gap(config, context);
  const content = [...shownOptions(config), ...(config.show_state ? ['units'] : [])];
  if (content.some((key) => hasScript(config[key]))) throw new LeftToServer();

  const look = lookOfButton(context, config, entity);
  const words = wordsOf(context, config, entity);
  const face = faceOf(context, config, entity, { words, look });
  const isBare = !face.drawIcon && face.lines.length === 0 && !look.fill;
  const [nested, others] = partition(shownFields(config), ([, field]) => isRecord(field) && !!field.card);
  if (nested.length > 0) {
    // The cards in its fields are placed by CSS, so they follow the button in their order.
    const state = [{ operator: 'default', color: config.colorOfState }];
    const head = isBare ? [] : [{ ...config, state, custom_fields: Object.fromEntries(others) }];
    const cards = nested.map(([, field]) => (isRecord(field) ? field.card : undefined));
    return expanding(context, (spend) => {
      spend(JSON.stringify(cards).length);
      const inside = resolveAll(cards, context);
      // A lock or a spinner lies over these too.
      const isCovered = config.spinner || (isRecord(config.lock) && config.lock.enabled);
      const reachable = isCovered ? inside.flatMap((card) => lockedCard(card, context) ?? []) : inside;
      return column([...resolveAll(head, context), ...reachable]);
    });
  }
  if (!isBare) return button(config, context, entityId, { look, words, face });
  // Only a button with a face of its own works on without its entity.
  if (entityId && !entity) return missingEntityCard(context, entityId);
  if (cardTapOf(context, config, entityId).action.action === 'none') return gap(config, context);
  // Its looks are all in CSS, and an empty box would not tell what it does.
  throw new LeftToServer();
}

function gap(config: RawConfig, context: CardContext): Card | null {
  const height = pixelsIn(stylesOf(config, 'card').height) ?? 8;
  return height ? context.card({ type: 'custom:gap-card', height: Math.min(TALLEST, height) }) : null;
}

function button(
  config: RawConfig,
  context: CardContext,
  entityId: string | undefined,
  { look, words, face }: { look: Look; words: Words; face: Face },
): Card {
  const { theme } = context;
  const name = words.name ?? words.label ?? iconName(config.icon) ?? context.locale.t('custom.button');
  const tap = cardTapOf(context, config, entityId);
  const control = spokenControl(context, tap.action, { entityId: tap.entityId, name, state: words.state });
  const iconTap = iconTapOf(context, config, entityId);
  const iconControl = iconTap && actionControl(context, iconTap.action, iconTap.entityId, name);
  const isPending = !!entityId && context.home.isPending(entityId);
  const border = isPending ? look.iconColor : look.border;
  return {
    grid: config.section_mode ? SECTION_GRID : undefined,
    masonrySize: v.parse(numberField, config.card_size) || 3,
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
