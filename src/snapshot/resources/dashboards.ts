import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';
import { checkConfigSize } from './config-size';

/** A stored dashboard's config. The server refuses with `config_not_found` if none was ever saved. */
export function dashboardConfig(urlPath: string): Resource<Record<string, unknown>> {
  // The dashboard at `lovelace` is older than paths, and is asked for without one.
  const command = { type: 'lovelace/config', url_path: urlPath === 'lovelace' ? null : urlPath };
  return {
    key: `dashboard/${urlPath}`,
    request: ['dashboard', urlPath],
    expectedRefusals: ['config_not_found'],
    async fetch({ session }) {
      const config = await session.command(command, v.anyRecord);
      checkConfigSize(config);
      return config;
    },
  };
}

const listReply = v.array(
  v.object({ url_path: v.string(), title: v.nullish(v.string()), require_admin: v.nullish(v.boolean()) }),
);

/** The dashboards that people have made, whoever may see them. It is a fraction of the size of `panels`. */
export const dashboardList: Resource<v.InferOutput<typeof listReply>> = {
  key: 'dashboards',
  request: ['dashboards'],
  fetch: ({ session }) => session.command({ type: 'lovelace/dashboards/list' }, listReply),
};

const panelsReply = v.record(
  v.string(),
  v.object({
    component_name: v.string(),
    title: v.nullish(v.string()),
    icon: v.nullish(v.string()),
    config: v.nullish(v.anyRecord),
  }),
);

export type Panels = v.InferOutput<typeof panelsReply>;

/** The pages that this user may see, by path. */
export const panels: Resource<Panels> = {
  key: 'panels',
  request: ['panels'],
  expectedRefusals: [],
  fetch: ({ session }) => session.command({ type: 'get_panels' }, panelsReply),
};

const dataReply = v.mapped(v.object({ value: v.nullable(v.anyRecord) }), ({ value }) => value ?? {});

/** The frontend's own settings, for this user or for everyone. */
export function frontendData(scope: 'user' | 'system', key: string): Resource<Record<string, unknown>> {
  return {
    key: `frontend-data/${scope}/${key}`,
    request: ['frontendData', scope, key],
    expectedRefusals: ['unknown_command', 'bad_reply'],
    fetch: ({ session }) => session.command({ type: `frontend/get_${scope}_data`, key }, dataReply),
  };
}
