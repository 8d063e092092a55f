import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { featureTypes } from '@/cards/features/draw-feature';
import { installHomeAssistant } from '../../tools/home-assistant/install';
import { PINNED_VERSION } from '../../tools/home-assistant/version';

test('the widget knows every card feature that the frontend defines', async () => {
  const python = await installHomeAssistant(PINNED_VERSION);
  const frontend = execFileSync(python, ['-c', 'import hass_frontend; print(hass_frontend.where())'], {
    encoding: 'utf8',
  });
  const folder = path.join(frontend.trim(), 'frontend_latest');
  const defined = readdirSync(folder)
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [
      ...readFileSync(path.join(folder, file), 'utf8').matchAll(/\("hui-([a-z-]+)-card-feature"\)/g),
    ])
    .map(([, type]) => type);
  expect(featureTypes()).toEqual([...new Set(defined)].sort());
});
