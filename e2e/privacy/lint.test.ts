import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function isRefused(code: string, filePath: string): Promise<boolean> {
  const [result] = await eslint.lintText(code, { filePath });
  return result.messages.some(({ message }) => message.includes('The network is reached only through'));
}

test.each([
  'void fetch("/");',
  'const { fetch: ask } = globalThis; globalThis.fetch("/");',
  'export const ask = { fetch };',
  'new WebSocket("/");',
  'new window.XMLHttpRequest();',
  'navigator.sendBeacon("/");',
  'File.downloadFileAsync("/");',
  'import { fetch as ask } from "expo/fetch";',
  'export * from "@/platform/http";',
  'void import("../platform/socket");',
  'require("react-native-webview");',
  'import { createConnection } from "home-assistant-js-websocket";',
  'export { createConnection } from "home-assistant-js-websocket";',
])('the linter refuses `%s` outside the gate', async (code) => {
  for (const file of ['src/cards/any.ts', 'src/screens/Any.tsx', 'src/platform/any.web.ts', 'app/any.tsx'])
    expect(await isRefused(code, file), file).toBe(true);
});

test('it leaves a resource’s own `fetch` alone', async () => {
  expect(
    await isRefused('const resource = { fetch: () => 1 }; resource.fetch();', 'src/snapshot/any.ts'),
  ).toBe(false);
});
