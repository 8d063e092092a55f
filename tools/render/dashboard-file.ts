import { readFileSync, statSync } from 'node:fs';
import { attempt, isPlainObject } from 'es-toolkit';
import * as v from '@/libraries/valibot';
import words from '@/i18n/locales/en/widget.json';
import { enforce, LimitError, limitOf, LIMITS } from '@/limits';
import { checkConfigSize } from '@/snapshot/resources/config-size';
import { parsePasted } from './pasted-text';
import { UsageError } from './usage-error';

/** Indentation makes a file larger than the config that it holds. */
const MOST_BYTES_PER_CHARACTER = 4;

const dashboardSchema = v.union([
  v.looseObject({ views: v.array(v.unknown()) }),
  v.looseObject({ strategy: v.looseObject({}) }),
]);

/** How Home Assistant wraps a dashboard in its `.storage` folder. */
const storageFileSchema = v.mapped(
  v.object({ data: v.object({ config: dashboardSchema }) }),
  (file) => file.data.config,
);

export type Dashboard = v.InferOutput<typeof dashboardSchema>;

export function readDashboardFile(file: string): Dashboard {
  const dashboard = v.parsed(v.union([dashboardSchema, storageFileSchema]), readData(file));
  if (!dashboard)
    throw new UsageError(`${file} is not a dashboard: it has no list of views and no strategy.`);
  return dashboard;
}

function readData(file: string): unknown {
  try {
    enforce('configCharacters', statSync(file).size / MOST_BYTES_PER_CHARACTER);
    const source = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
    // JSON is YAML too, but its own parser is a hundred times as fast.
    const data: unknown = attempt(() => JSON.parse(source))[1] ?? readYaml(source);
    if (isPlainObject(data)) checkConfigSize(data);
    return data;
  } catch (error) {
    throw new UsageError(`Cannot read ${file}: ${causeOf(error as Error)}`);
  }
}

function readYaml(source: string): unknown {
  const document = parsePasted(source);
  // What an `!include` or `!secret` stands for is known only to the server.
  const problem = document.errors[0] ?? document.warnings.find(({ code }) => code === 'TAG_RESOLVE_FAILED');
  if (problem) throw problem;
  return document.toJS({ maxAliasCount: 10_000 });
}

function causeOf(error: Error): string | undefined {
  if (!(error instanceof LimitError)) return error.message.split('\n')[0]?.replace(/:$/, '');
  const limit = limitOf(error.excess);
  return words.limit[limit].replace('{{most}}', LIMITS[limit].toLocaleString('en'));
}
