import { adapt, type Upstream } from '@/cards/core/declared-options';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { Row, RowContext } from '@/cards/core/row';
import { plainIconColor, stateBadge } from '@/cards/kit/entities/state-badge';
import { serverPicture } from '@/cards/kit/pictures/picture';
import { renderedText, renderedValue } from '@/cards/kit/templates/template';
import { toggleEnd } from '@/cards/rows/devices';
import { textEnd } from '@/cards/rows/ends';
import { rowLayout, type RowParts } from '@/cards/rows/row-layout';
import { actionControl } from '@/entities/actions';
import { namedColor } from '@/entities/color';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { icon, isKnownIcon } from '@/scene/icon';

/** Every option can be a template, which may read any key of the config. */
const upstream: Upstream = {
  project: 'thomasloven/lovelace-template-entity-row',
  release: '1.4.1',
  options: { followed: '*', style: 'hold_action double_tap_action' },
};

/** `_(key)` stands for one of the frontend's own translations. */
const TRANSLATION = /_\([\w.]+[,)]/;

export const templateEntityRow = adapt(upstream, (config, context: RowContext): Row | null => {
  const { theme, locale } = context;
  const option = (key: string): string | undefined => renderedText(context, config[key], { config })?.trim();
  const isSet = (key: string): boolean => option(key)?.toLowerCase() === 'true';
  const entity = readEntity(context, option('entity') ?? '');
  const [ownIcon, image, state, secondary] = ['icon', 'image', 'state', 'secondary'].map(option);
  const name = option('name') ?? (entity ? entityName(context, entity) : '');
  const color = namedColor(theme, option('color') || (isSet('active') && 'var(--state-active-color)'));
  const action = renderedValue(context, config.tap_action, { config });
  const toggles = isSet('toggle');
  // Last, so that the other templates are fetched along with this one.
  if (config.condition !== undefined && !isSet('condition')) return null;
  if (TRANSLATION.test([name, state, secondary].join())) throw new LeftToServer();

  const glyph = entity ? entityIcon(context, entity, ownIcon) : ownIcon;
  const badge: RowParts['badge'] = (area) => {
    if (entity && !color) {
      const choice = config.active === undefined ? context.color : 'none';
      return stateBadge(context, entity, { icon: ownIcon, image, color: choice }, area);
    }
    const picture = image ? serverPicture(context, image, area, { radius: area.width / 2 }) : undefined;
    return picture ?? (isKnownIcon(glyph) ? [icon(area, glyph, color ?? plainIconColor(theme))] : []);
  };
  const value = config.state === undefined && entity ? stateText(context, entity) : (state ?? '');
  const control = actionControl(context, action, entity?.entityId, name);
  const spoken = locale.t('entity.spoken', { name, state: value });
  const isOverridden = option('active') !== undefined && entity?.state !== 'unavailable';
  const switched = entity && isOverridden ? { ...entity, state: isSet('active') ? 'on' : 'off' } : entity;
  return rowLayout(theme, {
    badge,
    name,
    secondary,
    end: switched && toggles ? toggleEnd({ env: context, entity: switched, name }) : textEnd(theme, value),
    control: control?.tap.kind === 'open' ? { ...control, label: spoken } : control,
  });
});
