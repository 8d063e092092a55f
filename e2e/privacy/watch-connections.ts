// Vitest runs this before each end-to-end file, so that every test fails on a connection to a stranger.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, afterEach, expect, inject } from 'vitest';
import { takeStrangers } from './strangers';

const ROOT = path.join(__dirname, '../..');
const name = path.relative(path.join(ROOT, 'e2e'), String(expect.getState().testPath));
const log = path.join(ROOT, '.cache/connections', `${name}.jsonl`);
mkdirSync(path.dirname(log), { recursive: true });
writeFileSync(log, '');
process.env.CONNECTION_LOG = log;

function expectNoStrangers(): void {
  const message = 'Connections to neither an account’s server nor the tile host';
  expect(takeStrangers(inject('homeAssistant')?.url), message).toEqual([]);
}

afterEach(expectNoStrangers);
afterAll(expectNoStrangers);
