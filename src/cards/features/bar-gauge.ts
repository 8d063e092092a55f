import { numberField } from '@/cards/core/fields';
import { shareOf } from '@/cards/kit/controls/slider-stops';
import { isNumeric } from '@/entities/quantity';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import { box, group, rect, whole } from '@/scene/shapes';
import type { FeatureKind } from './draw-feature';

const schema = v.object({ min: numberField, max: numberField });

export const barGaugeFeature: FeatureKind = (config, { entity, color }, area) => {
  const { min = 0, max = 100 } = v.parse(schema, config);
  if (domainOf(entity.entityId) !== 'sensor' || !isNumeric(entity.state) || min >= max) return [];
  const filled = rect(0, 0, area.width * shareOf({ min, max }, Number(entity.state)), area.height);
  const bar = [
    box(whole(area), { fill: faded(color, 0.2) }),
    ...(filled.width > 0 ? [box(filled, { fill: color })] : []),
  ];
  return [group(area, bar, { clip: 12 })];
};
