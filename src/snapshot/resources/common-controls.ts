import * as z from '@/libraries/zod';
import type { Resource } from '../resource';

const reply = z.mapped(z.object({ entities: z.array(z.string()) }), ({ entities }) => entities);

/** What this user tends to control at this time of day, the likeliest first. */
export const commonControls: Resource<string[]> = {
  key: 'common-controls',
  fetch: ({ session }) => session.command({ type: 'usage_prediction/common_control' }, reply),
};
