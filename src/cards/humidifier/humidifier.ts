import { tileColor } from '@/entities/color';
import { deviceClassOf } from '@/entities/domains';
import * as v from '@/libraries/valibot';
import { defineCard, type CardKind } from '../card';
import { humidityTarget } from '../controls/domains/climate';
import type { Subject } from '../controls/subject';
import { entityOfDomain } from '../controls/subject-card';
import { dialCard, dialCardSchema } from '../thermostat/dial-card';
import { statusOf } from '../thermostat/status';
import type { TargetDial } from '../thermostat/target-dial';

const schema = v.object({ ...dialCardSchema.entries, entity: entityOfDomain('humidifier') });

export const humidifierCard: CardKind = defineCard(schema, (config, context) =>
  dialCard(context, config, humidifierDial),
);

function humidifierDial(subject: Subject): TargetDial {
  const { s, entity } = subject;
  const amount = humidityTarget(subject);
  const works = deviceClassOf(entity) === 'dehumidifier' ? 'above' : 'below';
  return {
    scale: amount ?? { min: 0, max: 100 },
    targets: amount ? [{ amount, color: tileColor(s, entity), works }] : [],
    status: statusOf(subject, 'action'),
    measured: { attribute: 'current_humidity', icon: 'water-percent' },
  };
}
