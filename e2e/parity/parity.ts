import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { beforeAll, describe, expect, inject, test } from 'vitest';
import { connectAdmin, type Admin } from '../../tools/home-assistant/admin';
import { onBothSides, type Reading, type Viewing } from './both-sides';
import { snapped, type CardFacts } from './facts';

type CardConfig = { type: string } & Record<string, unknown>;

/** A card that the widget shows otherwise on purpose. The case fails once the two sides agree. */
export interface Difference {
  card: CardConfig;
  because: string;
  /** What the widget shows in place of the frontend's. */
  widget: Partial<CardFacts> | ((frontend: CardFacts) => Partial<CardFacts>);
}

/** A card, or the cards of one section. At least one must be visible. */
export type ParityCase = CardConfig | CardConfig[] | Difference;

interface Comparison {
  actual: CardFacts[];
  expected: CardFacts[];
  frontend: CardFacts[];
}

/** Other tests switch the same server's devices, so a case has several readings in which to agree. */
const MOST_READINGS = 5;
const PAUSE_MS = 700;

export async function asAdmin<T>(use: (admin: Admin) => Promise<T>): Promise<T> {
  const { url, adminToken } = inject('homeAssistant');
  const admin = await connectAdmin(url, adminToken);
  return use(admin).finally(() => admin.close());
}

/**
 * One test for each case, which compares the widget's cards with the real frontend's. Each case is a
 * section of the dashboard `parity-<family>`, which stays on the server to be looked at.
 */
export function describeParity(
  family: string,
  cases: Record<string, ParityCase>,
  viewing: Viewing = {},
): void {
  describe(`parity with the frontend: ${family}`, () => {
    const dashboard = `parity-${family}`;
    let comparisons: Comparison[] = [];

    beforeAll(async () => {
      const sections = Object.values(cases).map((each) => ({ type: 'grid', cards: cardsOf(each) }));
      await asAdmin((admin) => admin.saveDashboard(dashboard, { views: [{ type: 'sections', sections }] }));
      comparisons = await onBothSides(dashboard, viewing, (read) => settle(Object.values(cases), read));
    });

    Object.entries(cases).forEach(([name, parityCase], at) => {
      test(name, () => {
        const { actual, expected, frontend } = comparisons[at] as Comparison;
        expect(actual).toEqual(expected);
        if (isDifference(parityCase)) expect(expected, parityCase.because).not.toEqual(frontend);
      });
    });
  });
}

function isDifference(parityCase: ParityCase): parityCase is Difference {
  return !Array.isArray(parityCase) && !('type' in parityCase);
}

function cardsOf(parityCase: ParityCase): CardConfig[] {
  return isDifference(parityCase) ? [parityCase.card] : [parityCase].flat();
}

async function settle(cases: ParityCase[], read: () => Promise<Reading>): Promise<Comparison[]> {
  const agrees = ({ actual, expected }: Comparison): boolean => isDeepStrictEqual(actual, expected);
  let best = compare(cases, await read());
  for (let readings = 1; readings < MOST_READINGS && !best.every(agrees); readings += 1) {
    await sleep(PAUSE_MS);
    const latest = compare(cases, await read());
    best = best.map((earlier, at) => (agrees(earlier) ? earlier : (latest[at] ?? earlier)));
  }
  return best;
}

function compare(cases: ParityCase[], reading: Reading): Comparison[] {
  expect(reading.frontend, 'sections in the frontend').toHaveLength(cases.length);
  expect(reading.widget, 'sections in the widget').toHaveLength(cases.length);
  return cases.map((parityCase, at) => {
    const frontend = reading.frontend[at] ?? [];
    const change = isDifference(parityCase) ? parityCase.widget : {};
    const expected = frontend.map((card) => ({
      ...card,
      ...(typeof change === 'function' ? change(card) : change),
    }));
    const actual = (reading.widget[at] ?? []).map((card, place) => ({
      ...card,
      box: snapped(card.box, expected[place]?.box),
    }));
    return { actual, expected, frontend };
  });
}
