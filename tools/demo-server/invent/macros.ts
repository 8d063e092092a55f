import type { Callable } from '../jinja/python';

const FROM_IMPORT = /\{%-?\s*from\s+['"][^'"]+['"]\s+import\s+([\w\s,]+?)\s*-?%\}/g;
const MODULE_IMPORT = /\{%-?\s*import\s+['"][^'"]+['"]\s+as\s+(\w+)[\w\s]*-?%\}/g;

/** What the real macro makes of its arguments cannot be known, and most put the first into words. */
const standIn: Callable = ([first = '']) => first;

const standInsFor = (names: string[]): Record<string, Callable> =>
  Object.fromEntries(names.map((name) => [name, standIn]));

/** The template without its imports, and stand-ins for the macros in the files of a server that is not here. */
export function withInventedMacros(template: string): { template: string; macros: Record<string, unknown> } {
  const named = [...template.matchAll(FROM_IMPORT)]
    .flatMap(([, list = '']) => list.replace(/\s+with(out)?\s+context$/, '').split(','))
    .map((each) => each.trim().split(/\s+/).at(-1) ?? '');
  const modules = [...template.matchAll(MODULE_IMPORT)].map(([, name]) => {
    const uses = [...template.matchAll(new RegExp(String.raw`\b${name}\.(\w+)\(`, 'g'))];
    return [name, standInsFor(uses.map(([, macro = '']) => macro))];
  });
  return {
    template: template.replace(FROM_IMPORT, '').replace(MODULE_IMPORT, ''),
    macros: { ...standInsFor(named), ...Object.fromEntries(modules) },
  };
}
