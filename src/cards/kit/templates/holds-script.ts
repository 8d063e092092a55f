export type IsScript = (value: unknown, key: string) => boolean;

export function holdsScript(value: unknown, isScript: IsScript, key: string = ''): boolean {
  if (isScript(value, key)) return true;
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(([name, item]) => holdsScript(item, isScript, name));
}
