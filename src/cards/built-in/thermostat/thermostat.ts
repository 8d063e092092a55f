import { dialCard, dialCardSchema } from '@/cards/built-in/shared/dial-card';
import { defineCard, type CardKind } from '@/cards/core/card';
import { temperatureTargets } from '@/cards/kit/controls/domains/climate';
import type { Subject } from '@/cards/kit/controls/subject';
import { entityOfDomain } from '@/cards/kit/controls/subject-card';
import { statusOf } from '@/cards/kit/dials/status';
import type { Target, TargetDial } from '@/cards/kit/dials/target-dial';
import { stateColor, tileColor } from '@/entities/color';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

const schema = v.object({ ...dialCardSchema.entries, entity: entityOfDomain('climate', 'water_heater') });

export const thermostatCard: CardKind = defineCard(schema, (config, context) =>
  dialCard(context, config, thermostatDial),
);
thermostatCard.takesTheme = true;
thermostatCard.asTile = { leastHeight: 104, feature: 'target-temperature' };

function thermostatDial(subject: Subject): TargetDial {
  const { env, entity } = subject;
  const amounts = temperatureTargets(subject);
  const color = tileColor(env, entity);
  const heats = entity.state === 'heat' || domainOf(entity.entityId) === 'water_heater';
  const targets = amounts.map((amount, at): Target =>
    amounts.length > 1
      ? {
          amount,
          color: stateColor(env, entity, at === 0 ? 'heat' : 'cool') ?? color,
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
