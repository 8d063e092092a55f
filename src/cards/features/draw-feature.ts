import { lookUp } from '@/entities/lookup';
import type { EntityState } from '@/home-assistant/entity';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import type { CardContext, RawConfig } from '../card';
import { isRecord } from '../fields';

/** What a feature takes from the card that it sits in. */
export interface FeatureHost {
  context: CardContext;
  entity: EntityState;
  color: Color;
}

/** Draws within the area, and nothing if the entity does not support the feature. */
export type FeatureKind = (config: RawConfig, host: FeatureHost, area: Rect) => SceneNode[];

/** Each kind is behind a function, so that its code is evaluated only when a card uses it. */
const featureKinds: Record<string, () => FeatureKind> = {};

/** A feature of an unknown kind leaves its slot empty. */
export function drawFeature(config: unknown, host: FeatureHost, area: Rect): SceneNode[] {
  if (!isRecord(config) || typeof config.type !== 'string') return [];
  return lookUp(featureKinds, config.type)?.()(config, host, area) ?? [];
}
