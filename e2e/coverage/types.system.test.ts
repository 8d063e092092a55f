import { beforeAll, expect, test } from 'vitest';
import { featureTypes } from '@/cards/features/draw-feature';
import { badgeTypes, cardTypes, rowTypes } from '@/cards/registry';
import { CARDS_LEFT_TO_SERVER } from '@/cards/registry/left-to-server';
import { frontendElements } from './frontend-types';

/** Named like a kind, but part of the editor or of other kinds. The error elements stand in for faulty configs. */
const NOT_A_KIND = /^(dialog-|suggestion-|error-|generic-entity-row$)|heading-badge$/;
/** The frontend accepts these, but has no element of their name. */
const ALIASES = ['perform-action-row', 'section-card'];

let elements;
beforeAll(async () => {
  elements = await frontendElements();
});

test.each([
  ['card', cardTypes(), Object.keys(CARDS_LEFT_TO_SERVER)],
  ['card-feature', featureTypes(), []],
  ['row', rowTypes(), []],
  ['badge', badgeTypes(), []],
])(
  'every %s of the installed frontend is drawn, or left to the server for a reason',
  (suffix, drawn, left) => {
    const defined = elements
      .filter((name) => name.endsWith(`-${suffix}`) && !NOT_A_KIND.test(name))
      .map((name) => name.slice(0, -suffix.length - 1));
    const builtIn = drawn.filter(
      (type) => !type.startsWith('custom:') && !ALIASES.includes(`${type}-${suffix}`),
    );
    expect([...builtIn, ...left].sort()).toEqual(defined.sort());
  },
);
