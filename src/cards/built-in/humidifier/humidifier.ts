import { dialCard, dialCardSchema } from '@/cards/built-in/shared/dial-card';
import { defineCard, type CardKind } from '@/cards/core/card';
import { humidityTarget } from '@/cards/kit/controls/domains/climate';
import type { Subject } from '@/cards/kit/controls/subject';
import { entityOfDomain } from '@/cards/kit/controls/subject-card';
import { statusOf } from '@/cards/kit/dials/status';
import type { TargetDial } from '@/cards/kit/dials/target-dial';
import { tileColor } from '@/entities/color';
import { deviceClassOf } from '@/entities/domains';
import * as v from '@/libraries/valibot';

const schema = v.object({ ...dialCardSchema.entries, entity: entityOfDomain('humidifier') });

export const humidifierCard: CardKind = defineCard(schema, (config, context) =>
  dialCard(context, config, humidifierDial),
);
humidifierCard.takesTheme = true;
humidifierCard.asTile = { leastHeight: 104, feature: 'target-humidity' };

function humidifierDial(subject: Subject): TargetDial {
  const { env, entity } = subject;
  const amount = humidityTarget(subject);
  const works = deviceClassOf(entity) === 'dehumidifier' ? 'above' : 'below';
  return {
    scale: amount ?? { min: 0, max: 100 },
    targets: amount ? [{ amount, color: tileColor(env, entity), works }] : [],
    status: statusOf(subject, 'action'),
    measured: { attribute: 'current_humidity', icon: 'water-percent' },
  };
}
