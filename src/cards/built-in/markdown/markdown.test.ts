import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawCard, nodesOf, testContext } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { templateRendering } from '@/snapshot/resources/template';
import { markdownCard } from './markdown';

const draw = (content: string, width = 360, options = {}) =>
  drawCard(markdownCard({ type: 'markdown', content, ...options }, testContext()), width);
const texts = (content: string, width?: number) => textsOf(draw(content, width));
const taps = (content: string) =>
  nodesOf(draw(content), 'tap')
    .slice(1)
    .map(({ tap }) => tap);

describe('markdown', () => {
  test('styles reach the words inside them', () => {
    const nodes = nodesOf(draw('# Big\n**bold** *slanted* <font color="red">red</font>'), 'text');
    expect(nodes).toMatchObject([
      { text: 'Big', size: 28, weight: 700 },
      { text: 'bold', weight: 700 },
      { text: 'slanted', italic: true },
      { text: 'red', color: '#f44336' },
    ]);
  });

  test('unknown HTML leaves its text, and scripts and styles nothing', () => {
    expect(
      texts('<span class="x">5 &lt; 6 &deg;C</span><style>p{}</style><script>go()</script><!-- note -->'),
    ).toEqual(['5 < 6 °C']);
  });

  test.each([
    ['> [!WARNING]\n> Frost', ['Frost'], ['alert-outline']],
    ['> [!tip] Air the room', ['Air the room'], ['checkbox-marked-circle-outline']],
    ['> [!CAUTION]\n>\n> Leak', ['Leak'], ['alert-circle-outline']],
    ['> [!OTHER] Words', ['[!OTHER] Words'], []],
  ])('the quote %j is an alert only with a known mark', (content, words, icons) => {
    expect(texts(content)).toEqual(words);
    expect(nodesOf(draw(content), 'icon').map(({ name }) => name)).toEqual(icons);
  });

  test('lists are numbered from their start, and tasks have boxes', () => {
    expect(texts('3. a\n4. b')).toEqual(['3.', 'a', '4.', 'b']);
    expect(nodesOf(draw('- [x] a\n- [ ] b'), 'icon').map(({ name }) => name)).toEqual([
      'checkbox-marked',
      'checkbox-blank-outline',
    ]);
  });

  test('links lead to pages and addresses, and never to scripts', () => {
    expect(taps('[a](/map) [b](https://example.org) [c](javascript:go()) [d](//example.org)')).toMatchObject([
      { kind: 'navigate', path: '/map' },
      { kind: 'url', url: 'https://example.org' },
    ]);
  });

  test('a wide table wraps its long column and keeps the short one whole', () => {
    const shown = texts(`<table><tr><td>Kitchen</td><td>${'many words '.repeat(8)}</td></tr></table>`, 240);
    expect(shown[0]).toBe('Kitchen');
    expect(shown.slice(1).join(' ')).toBe('many words '.repeat(8).trim());
  });

  test('a template shows its result, and never itself', () => {
    const card = { type: 'markdown', content: '{{ 1 + 1 }}' };
    const shown = (context) => textsOf(drawCard(markdownCard(card, context), 360));
    expect(shown(testContext())).toEqual(['Loading…']);
    expect(shown(testContext({ resources: [[templateRendering(card.content), { result: 2 }]] }))).toEqual([
      '2',
    ]);
    const failing = testContext();
    failing.home.failure = () => ({ code: 'template_error', message: 'No such filter' });
    expect(shown(failing)).toEqual(['The template has an error', 'No such filter']);
  });

  test('in a set height it ends after a whole line, and leads to the rest', () => {
    const card = markdownCard({ content: [...'abcdefghijkl'].join('\n') }, testContext());
    const nodes = drawCard(card, 360, 120);
    expect(textsOf(nodes)).toEqual(['a', 'b', 'c']);
    expect(nodesOf(nodes, 'tap').at(-1)?.label).toBe('Show the rest on the server');
  });

  test('whatever is written, every word is drawn inside the card and no break cuts a line', () => {
    const word = fc.stringMatching(/^[a-z]{1,30}$/);
    const marks = [
      '',
      '\n',
      '\n\n',
      '\n# ',
      '\n- ',
      '\n\n> ',
      '<br>',
      '<b>',
      '</b>',
      '<center>',
      '\n\n---\n',
      '<ha-alert>',
      '</ha-alert>',
    ];
    const pieces = fc.array(fc.tuple(fc.constantFrom(...marks), word), { minLength: 1, maxLength: 12 });
    fc.assert(
      fc.property(pieces, fc.integer({ min: 260, max: 500 }), (parts, width) => {
        fc.pre(parts.filter(([mark]) => mark === '<ha-alert>').length < 3);
        const card = markdownCard({ content: parts.map((part) => part.join('')).join(' ') }, testContext());
        const lines = nodesOf(drawCard(card, width), 'text');
        expect(
          lines
            .map(({ text }) => text)
            .join('')
            .replace(/[^a-z]/g, ''),
        ).toBe(parts.map(([, each]) => each).join(''));
        for (const line of lines) {
          expect(line.x + line.width).toBeLessThanOrEqual(width);
          expect(
            card.breaks(width).filter((at) => at > line.y + 0.01 && at < line.y + line.height - 0.01),
          ).toEqual([]);
        }
      }),
      { seed: 7, numRuns: 150 },
    );
  });
});
