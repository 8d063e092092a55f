import type { CardContext, RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { drawControl } from '@/cards/kit/controls/draw-control';
import type { Button } from '@/cards/kit/controls/model';
import { lookOf, subjectOf } from '@/cards/kit/controls/subject';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { areaControls } from './area-controls';
import { barGaugeFeature } from './bar-gauge';
import { controlFeatures } from './control-features';
import { precipitationForecastFeature, temperatureForecastFeature } from './forecasts';
import { trendGraphFeature } from './trend-graph';
import { unknownFeature } from './unknown-feature';

/** What a feature takes from the card that it sits in. */
export interface FeatureHost {
  context: CardContext;
  entity: EntityState;
  color: Color;
  /** What the card calls the entity, for the labels of its controls. */
  name?: string;
}

export interface AreaHost {
  context: CardContext;
  areaId: string;
  excludedEntities?: string[];
  /** Beside the area's name, where buttons keep their own width. */
  inline?: boolean;
  color: Color;
}

/** Draws within the area, and nothing if the entity does not support the feature. */
export type FeatureKind = (config: RawConfig, host: FeatureHost, area: Rect) => SceneNode[];

export type DrawFeature = (area: Rect) => SceneNode[];

/** The features that only show something. Each is behind a function, to be evaluated when a card uses it. */
const displayFeatures: Record<string, () => FeatureKind> = {
  'bar-gauge': () => barGaugeFeature,
  'precipitation-forecast': () => precipitationForecastFeature,
  'temperature-forecast': () => temperatureForecastFeature,
  'trend-graph': () => trendGraphFeature,
};

const AREA_CONTROLS = 'area-controls';
const INLINE_BUTTON = 48;
const BUTTON_GAP = 12;

export function featureTypes(): string[] {
  return [AREA_CONTROLS, ...Object.keys(controlFeatures), ...Object.keys(displayFeatures)].sort();
}

/** Undefined for a control that the host does not support, so that it need not be given room. */
export function resolveFeature(config: unknown, host: FeatureHost | AreaHost): DrawFeature | undefined {
  const raw = isRecord(config) ? config : {};
  const type = String(raw.type);
  const control = lookUp(controlFeatures, type);
  const display = lookUp(displayFeatures, type);
  if (type === AREA_CONTROLS) return 'areaId' in host ? areaFeature(raw, host) : undefined;
  if (!control && !display) {
    return (area) =>
      unknownFeature(
        host.context,
        'entity' in host ? subjectOf(host.context, host.entity, host.name) : undefined,
        area,
      );
  }
  if (!('entity' in host)) return undefined;
  if (display) return (area) => display()(raw, host, area);
  if (!control?.domains.includes(domainOf(host.entity.entityId))) return undefined;
  const subject = subjectOf(host.context, host.entity, host.name);
  const model = control.control(subject, raw);
  return model && ((area) => drawControl(area, model, lookOf(subject, host.color)));
}

/** The supported ones, in order. */
export function resolveFeatures(configs: unknown[], host: FeatureHost | AreaHost): DrawFeature[] {
  return configs.flatMap((config) => resolveFeature(config, host) ?? []);
}

export function drawFeature(config: unknown, host: FeatureHost | AreaHost, area: Rect): SceneNode[] {
  return resolveFeature(config, host)?.(area) ?? [];
}

function areaFeature(config: RawConfig, host: AreaHost): DrawFeature | undefined {
  const { home, locale, theme } = host.context;
  const { model, entityIds } = areaControls(config, host);
  const pending = entityIds.some((entityId) => home.isPending(entityId));
  const more = (): Button => ({
    icon: 'dots-horizontal',
    label: locale.t('list.showRest'),
    tap: { kind: 'open' },
  });
  if (!model) return undefined;
  const look = { theme, color: host.color, pending, more, isQuiet: true };
  return (area) => {
    const own = model.buttons.length * (INLINE_BUTTON + BUTTON_GAP) - BUTTON_GAP;
    const width = host.inline ? Math.min(area.width, own) : area.width;
    return drawControl({ ...area, x: area.x + area.width - width, width }, model, look);
  };
}
