import type { CardContext, RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { hasScript } from '@/cards/custom/shared/scripted';
import { badgeColor, plainIconColor } from '@/cards/kit/entities/state-badge';
import { isActive } from '@/entities/active';
import { lightColor, namedColor } from '@/entities/color';
import type { EntityState } from '@/home-assistant/entity';
import { contrast, isDarkGround, opacityOf, opaque } from '@/scene/color';
import { mixed } from '@/scene/mix';
import { inBothModes, inEachMode } from '@/scene/modes';
import type { Color } from '@/scene/nodes';

export interface Look {
  fill?: Color;
  border?: Color;
  iconColor: Color;
  /** Of the name, the state or the label. */
  inkOf(part: string): Color;
}

/** A part's CSS properties, which a config lists one by one. */
export function stylesOf({ styles }: RawConfig, part: string): RawConfig {
  const listed = [isRecord(styles) ? styles[part] : []].flat().filter(isRecord);
  return Object.fromEntries(listed.flatMap(Object.entries).filter(([, value]) => !hasScript(value)));
}

export function isHiddenPart(config: RawConfig, part: string): boolean {
  const { display, visibility } = stylesOf(config, part);
  return /^none\b/.test(String(display)) || (part !== 'card' && /^hidden\b/.test(String(visibility)));
}

/** Plain colours are followed as far as they stay legible, since the CSS around them is not. */
export function lookOfButton(context: CardContext, config: RawConfig, entity: EntityState | undefined): Look {
  const { theme } = context;
  const ofState = entity ? badgeColor(context, entity, 'state') : plainIconColor(theme);
  function colorOf(css: unknown): Color | undefined {
    if (String(css).includes('--button-card-light-color')) return (entity && lightColor(entity)) ?? ofState;
    return namedColor(theme, typeof css === 'string' ? css.replace('!important', '') : css);
  }
  // The button's own colour tells that its entity is on. A state's colour holds in any state.
  const chosen = colorOf(config.colorOfState ?? (!entity || isActive(entity) ? config.color : undefined));
  const color = chosen ?? ofState;
  const card = stylesOf(config, 'card');
  const isTinted = ['card', 'label-card'].includes(String(config.color_type));
  const tint = isTinted && (chosen || (entity && isActive(entity))) ? color : undefined;
  const wanted = colorOf(card['background-color'] ?? card.background) ?? tint;
  const shows = wanted && inBothModes(theme, [wanted], (hex) => opacityOf(hex) > 0);
  const fill = shows
    ? inEachMode([theme.card, wanted], (ground, hex) => mixed(ground, opaque(hex), opacityOf(hex)))
    : undefined;

  const legible = (least: number, ...colors: (Color | undefined)[]): Color =>
    inEachMode(
      [fill ?? theme.card, ...colors],
      (ground, ...hexes) =>
        hexes.find((hex) => hex?.length === 7 && contrast(hex, ground) >= least) ??
        (isDarkGround(ground) ? '#ffffff' : '#000000'),
    );
  const borderColor = /#\w+|\w+\(.*\)|\w+$/.exec(String(card.border).slice(0, 200))?.[0];
  return {
    fill,
    border: colorOf(card['border-color'] ?? borderColor),
    iconColor: legible(1.3, colorOf(stylesOf(config, 'icon').color), tint ? undefined : color),
    inkOf: (part) =>
      legible(
        4.5,
        colorOf(stylesOf(config, part).color ?? card.color),
        part === 'name' ? theme.text : theme.secondaryText,
      ),
  };
}
