import { deviceClassOf } from '@/entities/domains';
import { entityIcon } from '@/entities/icon';
import { friendlyName } from '@/entities/name';
import { isNumeric, numberText, quantity } from '@/entities/quantity';
import { relativeTime } from '@/entities/relative-time';
import { stateParts } from '@/entities/state-text';
import { timerText } from '@/entities/timer';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import { clamp } from '@/libraries/es-toolkit';
import { DomUtils, parseDocument } from '@/libraries/html';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import { icon, isKnownIcon } from '@/scene/icon';
import type { CardContext, RawConfig } from '../card';
import { isRecord, numberField, textField } from '../fields';
import { pixelsIn } from '../parts/css-length';
import { pictureSourceOf, serverPicture } from '../parts/picture';
import type { Face, Line } from './face';
import { stylesOf, type Look } from './look';

export interface Words {
  name?: string;
  state?: string;
  label?: string;
}

const SIZES: Record<string, number> = { name: 15, state: 13, label: 13 };
const ICON_SIZES = { least: 24, most: 64 };

/** Texts may hold HTML, of which the words are kept. */
function wordsIn(value: unknown): string | undefined {
  const html = v.parse(textField, value)?.replace(/<br/gi, ' <br');
  return (html && /[<&]/.test(html) ? DomUtils.textContent(parseDocument(html)) : html)?.trim() || undefined;
}

export function wordsOf(context: CardContext, config: RawConfig, entity: EntityState | undefined): Words {
  return {
    name: wordsIn(config.name) ?? (entity && friendlyName(entity)),
    state: wordsIn(config.state_display) ?? (entity && stateOf(context, config, entity)),
    label:
      config.show_last_changed && entity
        ? relativeTime(context, Date.parse(entity.lastChanged))
        : config.show_label
          ? wordsIn(config.label)
          : undefined,
  };
}

function stateOf(context: CardContext, config: RawConfig, entity: EntityState): string {
  const { locale } = context;
  const parts = stateParts(context, entity);
  if (domainOf(entity.entityId) === 'timer') return timerText(context, entity);
  // A duration is worded with units of its own.
  if (!isNumeric(entity.state) || (deviceClassOf(entity) === 'duration' && !parts.unit)) return parts.text;
  const digits = v.parse(numberField, config.numeric_precision);
  const value = digits === undefined ? parts.value : numberText(locale, Number(entity.state), digits);
  const unit = config.show_units === false ? undefined : (v.parse(textField, config.units) ?? parts.unit);
  return quantity(locale, value, unit).text;
}

function linesOf(config: RawConfig, words: Words, look: Look): Line[] {
  const name = config.show_name === false ? undefined : words.name;
  const state = config.show_state ? words.state : undefined;
  const layout = String(config.layout);
  const fields = Object.entries(isRecord(config.custom_fields) ? config.custom_fields : {});
  const heads = layout.endsWith('name_state')
    ? { name: [name, state].filter(Boolean).join(': ') }
    : layout.startsWith('icon_state')
      ? { state, name }
      : { name, state };
  return [
    ...Object.entries({ ...heads, label: words.label }),
    ...fields.map(([, field]) => ['label', wordsIn(field)] as const),
  ].flatMap(([part, content]) => {
    const css = { ...stylesOf(config, 'card'), ...stylesOf(config, part) };
    if (!content || css.display === 'none') return [];
    const size = clamp(pixelsIn(css['font-size']) ?? SIZES[part] ?? 13, 11, 22);
    const isBold = css['font-weight'] === 'bold' || Number(css['font-weight']) >= 600;
    return { content, style: { size, weight: isBold ? 700 : 400, color: look.inkOf(part) } };
  });
}

function iconPainter(
  context: CardContext,
  config: RawConfig,
  entity: EntityState | undefined,
  look: Look,
): Face['drawIcon'] {
  const own = v.parse(textField, config.icon);
  const glyph = entity ? entityIcon(context, entity, isKnownIcon(own) ? own : undefined) : own;
  // A name that the server's own icon set lacks, such as `mdi:none`, is the usual way to show no icon.
  const isBlank = /^mdi:(none|blank|empty|null)$/.test(own ?? '');
  const source = v.parse(textField, config.entity_picture) || (entity && pictureSourceOf(entity));
  const picture = config.show_entity_picture ? source : undefined;
  if (!picture && (!glyph || config.show_icon === false || isBlank)) return undefined;
  const color = faded(look.iconColor, entity && context.home.isPending(entity.entityId) ? 0.6 : 1);
  return (area) =>
    (picture && serverPicture(context, picture, area, { fit: 'contain', radius: 4 })) || [
      icon(area, glyph ?? 'image-outline', color, area.width),
    ];
}

export function faceOf(
  context: CardContext,
  config: RawConfig,
  entity: EntityState | undefined,
  { words, look }: { words: Words; look: Look },
): Face {
  const size = String(stylesOf(config, 'icon').width ?? config.size);
  const share = size.endsWith('%') ? parseFloat(size) / 100 || 0.4 : 0.4;
  const areas = v.parse(textField, stylesOf(config, 'grid')['grid-template-areas']);
  return {
    lines: linesOf(config, words, look),
    drawIcon: iconPainter(context, config, entity, look),
    iconSize: (width) => clamp(pixelsIn(size) ?? width * share, ICON_SIZES.least, ICON_SIZES.most),
    beside: areas ? /\bi [nsl]\b|\b[nsl] i\b/.test(areas) : String(config.layout).startsWith('icon_'),
  };
}
