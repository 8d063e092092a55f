import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';

const reply = v.mapped(v.object({ entities: v.array(v.string()) }), ({ entities }) => entities);

/** What this user tends to control at this time of day, the likeliest first. */
export const commonControls: Resource<string[]> = {
  key: 'common-controls',
  request: ['commonControls'],
  fetch: ({ session }) => session.command({ type: 'usage_prediction/common_control' }, reply),
};
