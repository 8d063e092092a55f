/** Installs the programs that the end-to-end tests need, or says which is missing and fails. */
import { ensureChromium } from '../browser/chromium';
import { installHomeAssistant } from '../home-assistant/install';
import { OLDEST_VERSION } from '../home-assistant/version';

async function need(name: string, install: () => Promise<unknown>): Promise<void> {
  try {
    await install();
  } catch (error) {
    console.error(`The tests need ${name}, which could not be installed.\n${(error as Error).message}`);
    process.exitCode = 1;
  }
}

const { HA_URL, HA_ADMIN_TOKEN, HA_TOKEN } = process.env;
void need('Chromium', ensureChromium);
if (!(HA_URL && HA_ADMIN_TOKEN && HA_TOKEN)) void need('Home Assistant', installHomeAssistant);
void need(`Home Assistant ${OLDEST_VERSION}`, () => installHomeAssistant(OLDEST_VERSION));
