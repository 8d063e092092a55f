import { defineCard } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { entityField, flagField, textField } from '@/cards/core/fields';
import { controlTile } from '@/cards/custom/shared/control-tile';
import { commandButtons } from '@/cards/kit/controls/commands';
import { timerCommands, USUAL_TIMER_COMMANDS } from '@/cards/kit/controls/domains/helpers';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import * as v from '@/libraries/valibot';

const timerSchema = v.object({ entity: entityField, duration: textField, show_title: flagField });

const FLIPDOWN: Upstream = {
  project: 'pmongloid/flipdown-timer-card',
  release: '0.4',
  options: {
    followed: 'entity duration show_title',
    style: 'theme styles show_header show_hour localize',
    unsupported: 'show_warning show_error',
  },
};

/** Its rotors set a duration, so here a timer starts with the config's or its own. */
export const flipdownTimerCard = adapt(
  FLIPDOWN,
  defineCard(timerSchema, ({ duration, ...config }, context) =>
    subjectCard(context, config, {}, (subject) => {
      const { entity } = subject;
      const commands = timerCommands(entity);
      if (commands.start && duration && entity.state === 'idle') commands.start.data = { duration };
      const isTimer = entity.entityId.startsWith('timer.');
      return controlTile(context, subject, {
        hidesName: !config.show_title,
        controls: [isTimer && commandButtons(subject, commands, USUAL_TIMER_COMMANDS)],
      });
    }),
  ),
);
