import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readDashboardFile } from './dashboard-file';

function read(content) {
  const folder = mkdtempSync(path.join(tmpdir(), 'dashboard-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(path.join(folder, 'dashboard'), content);
  return readDashboardFile(path.join(folder, 'dashboard'));
}

test.each([
  ['a byte order mark and Windows line ends', '\ufeffviews:\r\n  - title: on\r\n'],
  ['carriage returns alone', 'views:\r  - title: on\r'],
  ['a merged anchor', 'views:\n  - <<: &common { title: on }\n'],
  ['a repeated key', 'views:\n  - title: off\n    title: on\n'],
  ["the wrapping of the server's storage", '{\n\t"data": {"config": {"views": [{"title": "on"}]}}\n}'],
])('a file with %s is read', (_, content) => {
  expect(read(content)).toEqual({ views: [{ title: 'on' }] });
});

test('a file that is not UTF-8 is refused rather than misread', () => {
  expect(() => read(Buffer.from('views: [{ title: Küche }]', 'latin1'))).toThrow('utf-8');
});
