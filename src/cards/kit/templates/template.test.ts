import { expect, test } from 'vitest';
import { testContext } from '@/cards/testing';
import { currentUser } from '@/snapshot/resources/server';
import { templateRendering } from '@/snapshot/resources/template';
import { renderedText, renderedValue } from './template';

test('plain values pass through and ask for nothing', () => {
  const context = testContext();
  expect(['On', 5, null].map((value) => renderedText(context, value))).toEqual(['On', '5', undefined]);
  expect(context.home.readKeys.size).toBe(0);
});

test('a template is nothing until it has been fetched', () => {
  const context = testContext();
  expect(renderedText(context, '{{ 1 }}')).toBeUndefined();
  expect([...context.home.readKeys]).toEqual([templateRendering('{{ 1 }}').key]);
});

test('only the variables that it names are sent, the user among them', () => {
  const template = '{{ [entity, user] }}';
  const context = testContext({
    resources: [
      [currentUser, { name: 'Resident' }],
      [templateRendering(template, { entity: 'sun.sun', user: 'Resident' }), { result: ['sun.sun', 1] }],
    ],
  });
  const variables = { entity: 'sun.sun', config: { type: 'any' } };
  expect(renderedValue(context, template, variables)).toEqual(['sun.sun', 1]);
  expect(renderedText(context, template, variables)).toBe('["sun.sun",1]');
});
