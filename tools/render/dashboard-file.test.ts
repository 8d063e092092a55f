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
  ['a byte order mark and Windows line ends', '\ufeffviews:\r\n  - title: Up\r\n'],
  ['carriage returns alone', 'views:\r  - title: Up\r'],
  ['a merged anchor', 'views:\n  - <<: &common { title: Up }\n'],
  ['a repeated key', 'views:\n  - title: Down\n    title: Up\n'],
  ["the wrapping of the server's storage", '{\n\t"data": {"config": {"views": [{"title": "Up"}]}}\n}'],
  ['a Markdown fence', '\n```yaml\r\nviews:\r\n  - title: Up\r\n```\r\n'],
  ['no-break spaces for all spaces', 'views:\n  - title: Up\n'.replaceAll(' ', '\u00a0')],
  ['no-break spaces that are still valid YAML', 'views:\n  - title:\u00a0Up\n'],
  ['a no-break space before a value', 'views:\n  - title: \u00a0Up\n'],
  ['JSON indented by no-break spaces', '{\n\u00a0\u00a0"views": [{"title": "Up"}]\n}'],
  ['comment lines in JSON', '// exported\n{\n  // one view\n  "views": [{"title": "Up"}]\n}'],
])('a file with %s is read', (_, content) => {
  expect(read(content)).toEqual({ views: [{ title: 'Up' }] });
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
  expect(() => read('```yaml\nviews:\n\t- title: Up\n```')).toThrow(/Tabs .* at line 3/);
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

test.each([
  ['no', false],
  ['Off', false],
  ['YES', true],
  ['on', true],
  ['"on"', 'on'],
  ['y', 'y'],
  ['N', 'N'],
  ['~', null],
  ['', null],
  ['010', 8],
  ['08', '08'],
  ['1_000', 1000],
  ['1e3', '1e3'],
  ['1.5e+3', 1500],
  ['-.5', '-.5'],
  ['07:30', '07:30'],
  ['22:00', 1320],
  ['2026-03-04', '2026-03-04'],
])('%s is read as %j, as Home Assistant reads it', (written, value) => {
  expect(read(`views:\n  - y: ${written}\n`)).toEqual({ views: [{ y: value }] });
});

const tile = { type: 'tile', entity: 'light.hall' };
const stack = { type: 'vertical-stack', cards: [tile] };
const inSection = (...cards) => ({ views: [{ sections: [{ type: 'grid', cards }] }] });

test.each([
  { title: 'Hall', cards: [tile] },
  { type: 'sections', sections: [] },
  { type: 'custom:grid-layout', cards: [tile] },
  { path: 'hall', strategy: { type: 'area' } },
])('the view %j is a dashboard, alone or in a list', (view) => {
  expect(read(JSON.stringify(view))).toEqual({ views: [view] });
  expect(read(JSON.stringify([view, view]))).toEqual({ views: [view, view] });
});

test('a card is drawn in a section, alone or in a list', () => {
  expect(read(JSON.stringify(stack))).toEqual(inSection(stack));
  expect(read(JSON.stringify([tile, stack]))).toEqual(inSection(tile, stack));
});

test.each(['', '[]', 'title: Home', '- 1'])('%j is refused', (content) => {
  expect(() => read(content)).toThrow('is not a dashboard, a view or a card');
});

test.each([
  ['- !include hall.yaml', '!include at line 2. Put the YAML that it includes in its place'],
  ['!include_dir_list views', '!include_dir_list at line 2. Put the YAML'],
  [
    '- title: !secret name',
    '!secret at line 2. Put its value in its place, or draw the dashboard from the server',
  ],
])('%s gets advice', (line, advice) => {
  expect(() => read(`views:\n  ${line}\n`)).toThrow(advice);
});
