import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parsePasted } from './pasted-text';
import { UsageError } from './usage-error';

const dashboardSchema = z.union([
  z.looseObject({ views: z.array(z.unknown()) }),
  z.looseObject({ strategy: z.looseObject({}) }),
]);

/** How Home Assistant wraps a dashboard in its `.storage` folder. */
const storageFileSchema = z
  .object({ data: z.object({ config: dashboardSchema }) })
  .transform((file) => file.data.config);

export type Dashboard = z.infer<typeof dashboardSchema>;

export function readDashboardFile(file: string): Dashboard {
  const dashboard = z.union([dashboardSchema, storageFileSchema]).safeParse(readData(file)).data;
  if (!dashboard)
    throw new UsageError(`${file} is not a dashboard: it has no list of views and no strategy.`);
  return dashboard;
}

/** JSON is YAML too. */
function readData(file: string): unknown {
  try {
    const source = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
    const document = parsePasted(source);
    // What an `!include` or `!secret` stands for is known only to the server.
    const problem = document.errors[0] ?? document.warnings.find(({ code }) => code === 'TAG_RESOLVE_FAILED');
    if (problem) throw problem;
    return document.toJS({ maxAliasCount: 10_000 });
  } catch (error) {
    throw new UsageError(
      `Cannot read ${file}: ${(error as Error).message.split('\n')[0]?.replace(/:$/, '')}`,
    );
  }
}
