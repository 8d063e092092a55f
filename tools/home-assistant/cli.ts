import { parseArgs } from 'node:util';

import { TEST_DASHBOARD_PATH } from './dashboard';
import { installHomeAssistant } from './install';
import { USERS } from './seed';
import { startHomeAssistant } from './server';

function wholeNumber(option: string, text: string): number {
  if (!/^\d+$/.test(text)) throw new Error(`--${option} takes a whole number, not "${text}".`);
  return Number(text);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '0' },
      version: { type: 'string' },
      'extra-entities': { type: 'string', default: '0' },
      install: { type: 'boolean' },
      json: { type: 'boolean' },
    },
  });
  if (values.install) {
    await installHomeAssistant(values.version);
    return;
  }

  const server = await startHomeAssistant({
    port: wholeNumber('port', values.port),
    version: values.version,
    extraEntities: wholeNumber('extra-entities', values['extra-entities']),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());

  const { admin, user } = USERS;
  const summary = `Home Assistant is running. Ctrl-C stops it and deletes its data.

URL          ${server.url}
Dashboard    ${server.url}/${TEST_DASHBOARD_PATH}/home
Log          ${server.logFile}

Admin        ${admin.username} / ${admin.password}
Admin token  ${server.adminToken}

User         ${user.username} / ${user.password}
User token   ${server.userToken}`;
  console.log(values.json ? JSON.stringify(server) : summary);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
