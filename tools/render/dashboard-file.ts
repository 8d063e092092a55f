import { readFileSync, statSync } from 'node:fs';
import { attempt, isPlainObject } from 'es-toolkit';
import type { YAMLError } from 'yaml';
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

const VIEW_TYPE = /^(sections|masonry|panel|sidebar|custom:(masonry|horizontal|vertical|grid)-layout)$/;

/** The file may also hold only a view, a card, or a list of either, as editors and split files do. */
export function readDashboardFile(file: string): Dashboard {
  const data = readData(file);
  const parts = [data].flat();
  const dashboard = v.parsed(v.union([dashboardSchema, storageFileSchema]), data);
  if (dashboard && !isView(dashboard)) return dashboard;
  if (parts.length > 0 && parts.every(isView)) return { views: parts };
  if (parts.length > 0 && parts.every(isCard))
    return { views: [{ sections: [{ type: 'grid', cards: parts }] }] };
  throw new UsageError(
    `${file} is not a dashboard, a view or a card: it has no views, strategy, sections, cards or type.`,
  );
}

function isView(part: unknown): boolean {
  if (!isPlainObject(part) || 'views' in part) return false;
  if (typeof part.type === 'string') return VIEW_TYPE.test(part.type);
  return (
    [part.cards, part.sections, part.badges].some(Array.isArray) || ('strategy' in part && 'path' in part)
  );
}

function isCard(part: unknown): boolean {
  return isPlainObject(part) && typeof part.type === 'string' && !isView(part);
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
  if (document.errors[0]) throw document.errors[0];
  const unresolved = document.warnings.find(({ code }) => code === 'TAG_RESOLVE_FAILED');
  if (unresolved) throw new Error(tagAdvice(unresolved));
  return document.toJS({ maxAliasCount: 10_000 });
}

/** What such a tag stands for is known only to the server. */
function tagAdvice({ message, linePos }: YAMLError): string {
  const tag = /!(include\w*|secret|env_var)\b/.exec(message)?.[0];
  if (!tag) return message;
  const content = tag.startsWith('!include') ? 'the YAML that it includes' : 'its value';
  return `only Home Assistant can fill in the ${tag} at line ${linePos?.[0].line}. Put ${content} in its place, or draw the dashboard from the server with --url and --dashboard.`;
}

function causeOf(error: Error): string | undefined {
  if (!(error instanceof LimitError)) return error.message.split('\n')[0]?.replace(/:$/, '');
  const limit = limitOf(error.excess);
  return words.limit[limit].replace('{{most}}', LIMITS[limit].toLocaleString('en'));
}
