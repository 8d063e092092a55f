import { stateContent } from '@/entities/state-content';
import * as v from '@/libraries/valibot';
import { textEnd } from '../entities/ends';
import { entityRow, entityRowSchema } from '../entities/entity-row';
import { defineRow, type RowKind } from '../entities/row';
import { countdownOf, countdownSchema } from './countdown';
import { countdownEnd } from './countdown-end';

const schema = v.object({ ...entityRowSchema.entries, ...countdownSchema.entries });

export const timerBarRow: RowKind = defineRow(schema, (config, context) =>
  entityRow(context, config, (subject) => {
    const countdown = countdownOf(subject, config);
    const { theme } = context;
    return {
      end: countdown ? countdownEnd(theme, countdown) : textEnd(theme, stateContent(context, subject.entity)),
    };
  }),
);
