import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

const pagesIn = (folder) =>
  readdirSync(folder)
    .filter((file) => file.endsWith('.md'))
    .map((file) => path.join(folder, file));
const MANUAL = ['docs', 'docs/development'].flatMap(pagesIn);
const matchesIn = (page, pattern) =>
  [...readFileSync(page, 'utf8').matchAll(pattern)].map(([, match]) => match);
const linksIn = (page) => matchesIn(page, /\]\((?!https?:)([^)\s]+)\)/g);
const anchorsIn = (page) =>
  matchesIn(page, /^#+ (.+)$/gm).map((title) =>
    title
      .toLowerCase()
      .replace(/[^\w -]/g, '')
      .replaceAll(' ', '-'),
  );

function resolves(page, link) {
  const [file, anchor] = link.split('#');
  const target = file ? path.join(path.dirname(page), file) : page;
  return existsSync(target) && (!anchor || anchorsIn(target).includes(anchor));
}

test.each([...pagesIn('.'), ...MANUAL])('the links and source paths in %s resolve', (page) => {
  expect(linksIn(page).filter((link) => !resolves(page, link))).toEqual([]);
  const sources = matchesIn(page, /`((?:app|src|tools|e2e|modules|plugins)\/[\w./+-]+)`/g);
  expect(sources.filter((source) => !existsSync(source) && !existsSync(`${source}.test.ts`))).toEqual([]);
});

test('the README leads to every page of the manual', () => {
  expect(linksIn('README.md')).toEqual(expect.arrayContaining(MANUAL));
});
