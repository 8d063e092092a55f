import { stateColor, tileColor } from '@/entities/color';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { defineCard, type CardKind } from '../card';
import { temperatureTargets } from '../controls/domains/climate';
import type { Subject } from '../controls/subject';
import { entityOfDomain } from '../controls/subject-card';
import { dialCard, dialCardSchema } from './dial-card';
import { statusOf } from './status';
import type { Target, TargetDial } from './target-dial';

const schema = v.object({ ...dialCardSchema.entries, entity: entityOfDomain('climate', 'water_heater') });

export const thermostatCard: CardKind = defineCard(schema, (config, context) =>
  dialCard(context, config, thermostatDial),
);

function thermostatDial(subject: Subject): TargetDial {
  const { s, entity } = subject;
  const amounts = temperatureTargets(subject);
  const color = tileColor(s, entity);
  const heats = entity.state === 'heat' || domainOf(entity.entityId) === 'water_heater';
  const targets = amounts.map((amount, at): Target =>
    amounts.length > 1
      ? {
          amount,
          color: stateColor(s, entity, at === 0 ? 'heat' : 'cool') ?? color,
          works: at === 0 ? 'below' : 'above',
        }
      : { amount, color, works: heats ? 'below' : entity.state === 'cool' ? 'above' : 'both' },
  );
  return {
    scale: { min: amounts[0]?.min ?? 0, max: amounts.at(-1)?.max ?? 0 },
    targets,
    status: statusOf(subject, 'hvac_action'),
    measured: { attribute: 'current_temperature', icon: 'thermometer' },
  };
}
