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
  ['a Markdown fence', '\n```yaml\r\nviews:\r\n  - title: on\r\n```\r\n'],
  ['no-break spaces for all spaces', 'views:\n  - title: on\n'.replaceAll(' ', '\u00a0')],
  ['no-break spaces that are still valid YAML', 'views:\n  - title:\u00a0on\n'],
  ['a no-break space before a value', 'views:\n  - title: \u00a0on\n'],
  ['JSON indented by no-break spaces', '{\n\u00a0\u00a0"views": [{"title": "on"}]\n}'],
  ['comment lines in JSON', '// exported\n{\n  // one view\n  "views": [{"title": "on"}]\n}'],
])('a file with %s is read', (_, content) => {
  expect(read(content)).toEqual({ views: [{ title: 'on' }] });
});

test('a file that is not UTF-8 is refused rather than misread', () => {
  expect(() => read(Buffer.from('views: [{ title: Küche }]', 'latin1'))).toThrow('utf-8');
});

test("a card's own fences, slashes and no-break spaces are kept", () => {
  const content = ['```', '// code', '```', '\u00a0Air:\u00a021'];
  const lines = [
    'views:',
    '  - title: 21\u00a0°C',
    '    content: |-',
    ...content.map((line) => `      ${line}`),
  ];
  const dashboard = { views: [{ title: '21\u00a0°C', content: content.join('\n') }] };
  expect(read(lines.join('\n'))).toEqual(dashboard);
  expect(read(['```yaml', ...lines, '```'].join('\n'))).toEqual(dashboard);
});

test('an error inside a fence names the line of the file', () => {
  expect(() => read('```yaml\nviews:\n\t- title: on\n```')).toThrow(/Tabs .* at line 3/);
});

test.each([
  ['deep JSON', `{"views":${'['.repeat(9000)}${']'.repeat(9000)}}`, '128 levels of nesting'],
  ['deep YAML', `views: ${'[{a: '.repeat(9000)}${'}]'.repeat(9000)}`, '128 levels of nesting'],
  ['deep lists of dashes', `views:\n${'- '.repeat(9000)}a`, '128 levels of nesting'],
  ['a long list', `views: [${'{},'.repeat(2001)}]`, '2,000 items in a list'],
  ['a long text', `{"views":["${'a'.repeat(4e6)}"]}`, '4,000,000 characters'],
  ['a huge file, before it is parsed', '\t'.repeat(17e6), '4,000,000 characters'],
])('the limit is named for %s', (_, content, limit) => {
  expect(() => read(content)).toThrow(`The limit is ${limit}`);
});
