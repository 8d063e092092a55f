import { flagField, numberField } from '@/cards/core/fields';
import { trend } from '@/cards/kit/series/trend';
import { hasNumericState } from '@/entities/state-text';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { group, whole } from '@/scene/shapes';
import type { FeatureKind } from './draw-feature';

const schema = v.object({ hours_to_show: numberField, detail: flagField });

export const trendGraphFeature: FeatureKind = (config, { context, entity, color }, area) => {
  if (domainOf(entity.entityId) !== 'sensor' || !hasNumericState(entity)) return [];
  const { hours_to_show: hours, detail: detailed = true } = v.parse(schema, config);
  return [group(area, trend(context, entity.entityId, { hours, detailed, color })(whole(area)), { clip: 8 })];
};
