import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:https';
import path from 'node:path';
import forge from 'node-forge';
import { describe, expect, onTestFinished, test } from 'vitest';
import { serveDemoHome } from '../../tools/demo-server';
import { createTestHome } from '../../tools/demo-server/test-home';
import { startHomeAssistant } from '../../tools/home-assistant/server';
import { createPhone } from '../../tools/phone';
import { expectConnectionsTo } from '../privacy/strangers';

async function newPhone(options?) {
  const phone = await createPhone(options);
  onTestFinished(() => phone.close());
  return phone;
}

async function newServer(faults = {}) {
  const home = createTestHome();
  const server = await serveDemoHome(home, { faults });
  onTestFinished(() => server.close());
  expectConnectionsTo(server.url);
  return Object.assign(server, { home });
}

function selfSignedCertificate() {
  const pem = { type: 'pkcs1', format: 'pem' };
  const pair = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: pem,
    privateKeyEncoding: pem,
  });
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: 'localhost' }];
  certificate.publicKey = forge.pki.publicKeyFromPem(pair.publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + 86_400_000);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.sign(forge.pki.privateKeyFromPem(pair.privateKey), forge.md.sha256.create());
  return { key: pair.privateKey, cert: forge.pki.certificateToPem(certificate) };
}

async function selfSignedOrigin() {
  const server = createServer(selfSignedCertificate()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const origin = `https://127.0.0.1:${server.address().port}`;
  expectConnectionsTo(origin);
  return origin;
}

const faultOf = (work) =>
  work.then(
    () => 'none',
    (error) => error.fault,
  );

describe('the cause of a failure', () => {
  test.each([
    ['banned', { status: 403, body: '403: Forbidden' }],
    ['login-page', { status: 403, body: '<h1>Access denied</h1>' }],
    ['login-page', { status: 401 }],
    ['login-page', { status: 302, headers: { Location: '/portal?next=/api/websocket' } }],
    ['login-page', { status: 200, body: '<input type="password">' }],
    ['not-home-assistant', { status: 200, body: '<h1>A printer</h1>' }],
    ['not-home-assistant', { status: 404 }],
    ['unreachable', { status: 502 }],
  ])('is %s for %j, and is found without the token', async (fault, httpReply) => {
    const [phone, server] = await Promise.all([newPhone(), newServer({ httpReply })]);
    expect(await faultOf(phone.app.openSession({ baseUrl: server.url, token: 'the-token' }))).toBe(fault);
    expect(JSON.stringify([server.requests, phone.connections])).not.toContain('the-token');
  });

  test('is a ban if real Home Assistant has banned this address', { timeout: 400_000 }, async () => {
    const [phone, server] = await Promise.all([newPhone(), startHomeAssistant()]);
    onTestFinished(() => server.stop());
    expectConnectionsTo(server.url);
    const bans = path.join(path.dirname(server.logFile), 'ip_bans.yaml');
    await server.restart(async () =>
      writeFileSync(bans, "127.0.0.1:\n  banned_at: '2026-01-01T00:00:00+00:00'\n"),
    );
    expect(await faultOf(phone.app.openSession({ baseUrl: server.url, token: server.userToken }))).toBe(
      'banned',
    );
  });

  test('is the certificate if nobody vouches for that', async () => {
    const phone = await newPhone();
    const baseUrl = await selfSignedOrigin();
    expect(await faultOf(phone.app.openSession({ baseUrl, token: 'demo' }))).toBe('certificate');
  });

  test('names where a server has moved, and sends nothing there', async () => {
    const [phone, other] = await Promise.all([newPhone(), newServer()]);
    const Location = `${other.url}/api/websocket`;
    const server = await newServer({ httpReply: { status: 307, headers: { Location } } });
    const access = { baseUrl: server.url, token: 'demo', headers: { 'X-Proxy': 'secret' } };
    await expect(phone.app.openSession(access)).rejects.toMatchObject({
      fault: 'unreachable',
      detail: `HTTP 307 ${Location}`,
    });
    expect(other.connections.total).toBe(0);
  });
});

describe('finding a server', () => {
  test('goes on to http where https is not spoken, and signs in nowhere', async () => {
    const [phone, server] = await Promise.all([newPhone(), newServer()]);
    const secure = server.url.replace('http', 'https');
    expectConnectionsTo(secure);
    expect(await phone.app.findServer([secure, server.url])).toBe(server.url);
    expect(phone.connections.map(({ url }) => url.split(':')[0])).toEqual(['wss', 'ws']);
    expect(phone.connections.flatMap(({ sent }) => sent)).toEqual([]);
  });

  test('passes over a port where something else answers', async () => {
    const [phone, other, server] = await Promise.all([
      newPhone(),
      newServer({ httpReply: { status: 404 } }),
      newServer(),
    ]);
    expect(await phone.app.findServer([other.url, server.url])).toBe(server.url);
  });

  test('never turns to http after a certificate error', async () => {
    const [phone, server] = await Promise.all([newPhone(), newServer()]);
    expect(await faultOf(phone.app.findServer([await selfSignedOrigin(), server.url]))).toBe('certificate');
    expect(server.connections.total).toBe(0);
  });

  test('keeps a proxy’s headers out of the clear', async () => {
    const phone = await newPhone();
    const headers = { 'X-Proxy': 'secret' };
    const origins = ['https://home.invalid', 'http://home.invalid'];
    expectConnectionsTo(...origins);
    await faultOf(phone.app.findServer(origins, headers));
    expect(phone.connections.map((connection) => connection.headers)).toEqual([headers, {}]);
  });
});

// The virtual phone records an attempt to reach this name, and lets none out.
describe('plain http', () => {
  const baseUrl = 'http://home.invalid:8123';

  test.each([
    [{ type: 'WIFI', ipAddress: '192.0.2.77' }, 'unreachable', 2],
    [{ type: 'VPN', ipAddress: '198.51.100.7' }, 'unreachable', 2],
    [{ type: 'WIFI', ipAddress: '198.51.100.7' }, 'wrong-network', 0],
    [{ type: 'WIFI', ipAddress: '0.0.0.0' }, 'wrong-network', 0],
    [{ type: 'CELLULAR', ipAddress: '192.0.2.77' }, 'wrong-network', 0],
    [{ type: 'NONE', ipAddress: '192.0.2.77' }, 'no-network', 0],
  ])('approved for 192.0.2.0/24, on %j, is %s after %i attempts', async (network, fault, attempts) => {
    const phone = await newPhone({ network });
    const accountId = await phone.addAccount({ url: baseUrl, token: 'demo' });
    phone.app.accounts.update(accountId, { approvedNetworks: ['192.0.2.0/24'] });
    const widgetId = await phone.addWidget();
    expect(phone.app.widgetConfigs.get(widgetId).lastError).toBe(fault);
    expect(await faultOf(phone.app.requestServer(baseUrl, '/api/', { token: 'demo' }))).toBe(fault);
    expect(phone.connections.length + phone.requests.length).toBe(attempts);
  });

  test('an approval for one address does not count for another', async () => {
    const phone = await newPhone({ network: { ipAddress: '192.0.2.77' } });
    const accountId = await phone.addAccount({ url: 'http://other.invalid', token: 'demo' });
    phone.app.accounts.update(accountId, { approvedNetworks: ['192.0.2.0/24'] });
    expect(await faultOf(phone.app.openSession({ baseUrl, token: 'demo' }))).toBe('wrong-network');
  });
});
