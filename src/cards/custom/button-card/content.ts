import type { CardContext, RawConfig } from '@/cards/core/card';
import { isRecord, textField } from '@/cards/core/fields';
import { pixelsIn } from '@/cards/kit/layout/css-length';
import { pictureSourceOf, serverPicture } from '@/cards/kit/pictures/picture';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { relativeTime } from '@/entities/relative-time';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import { clamp } from '@/libraries/es-toolkit';
import { DomUtils, parseDocument } from '@/libraries/html';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import { icon, isKnownIcon } from '@/scene/icon';
import type { Face, Line } from './face';
import { isHiddenPart, stylesOf, type Look } from './look';
import { stateOf } from './state-text';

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
  const { state_display: display } = config;
  return {
    name: wordsIn(nameOf(context, config.name, entity)),
    state: display ? wordsIn(display) : entity && stateOf(context, config, entity),
    label:
      config.show_last_changed && entity
        ? relativeTime(context, Date.parse(entity.lastChanged))
        : wordsIn(config.show_label && (config.label || undefined)),
  };
}

/** Parts that are all text need no entity. */
function nameOf(context: CardContext, name: unknown, entity: EntityState | undefined): unknown {
  if (name && typeof name !== 'object') return name;
  const parts = [name].flat().filter(isRecord);
  if (name && parts.every(({ type }) => type === 'text')) return parts.map(({ text }) => text).join(' ');
  return entity && entityName(context, entity, name || undefined);
}

/** The custom fields that its CSS does not hide. */
export function shownFields({ custom_fields: fields, styles }: RawConfig): [name: string, field: unknown][] {
  const own = { styles: isRecord(styles) ? styles.custom_fields : undefined };
  return Object.entries(isRecord(fields) ? fields : {}).filter(([name]) => !isHiddenPart(own, name));
}

function linesOf(config: RawConfig, words: Words, look: Look): Line[] {
  const name = config.show_name === false ? undefined : words.name;
  const state = config.show_state ? words.state : undefined;
  const layout = String(config.layout);
  const heads = /^(icon_)?name_state$/.test(layout)
    ? { name: [name, state].filter(Boolean).join(': ') }
    : layout.startsWith('icon_state')
      ? { state, name }
      : { name, state };
  return [
    ...Object.entries({ ...heads, label: words.label }),
    ...shownFields(config).map(([, field]) => ['custom_field', wordsIn(field)] as const),
  ].flatMap(([part, content]) => {
    const css = { ...stylesOf(config, 'card'), ...stylesOf(config, part) };
    if (!content || isHiddenPart(config, part)) return [];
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
  const isLive = config.show_live_stream && entity && domainOf(entity.entityId) === 'camera';
  const source =
    (!isLive && v.parse(textField, config.entity_picture)) || (entity && pictureSourceOf(entity));
  const picture = config.show_entity_picture || (isLive && config.show_icon) ? source : undefined;
  if (!picture && (!glyph || !config.show_icon || isBlank)) return undefined;
  if (isHiddenPart(config, 'icon') || isHiddenPart(config, 'img_cell')) return undefined;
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
