import { enforce } from '@/limits';

/** Throws for a dashboard that is past a limit, before anything recurses through it or stores it. */
export function checkConfigSize(config: object): void {
  checkHolder(config, 1);
  enforce('configCharacters', JSON.stringify(config).length);
}

function checkHolder(holder: object, depth: number): void {
  const parts: unknown[] = Array.isArray(holder) ? holder : Object.values(holder);
  enforce('configDepth', depth);
  enforce('listItems', parts.length);
  for (const part of parts) if (typeof part === 'object' && part !== null) checkHolder(part, depth + 1);
}
