import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { installHomeAssistant } from '../../tools/home-assistant/install';
import { PINNED_VERSION } from '../../tools/home-assistant/version';

/** The custom elements that the installed frontend defines for dashboards, without their `hui-`. */
export async function frontendElements(): Promise<string[]> {
  const python = await installHomeAssistant(PINNED_VERSION);
  const frontend = execFileSync(python, ['-c', 'import hass_frontend; print(hass_frontend.where())'], {
    encoding: 'utf8',
  });
  const folder = path.join(frontend.trim(), 'frontend_latest');
  const names = readdirSync(folder)
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [...readFileSync(path.join(folder, file), 'utf8').matchAll(/\("hui-([a-z0-9-]+)"\)/g)])
    .map(([, name]) => name as string);
  return [...new Set(names)].sort();
}
