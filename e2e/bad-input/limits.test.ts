import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LIMITS } from '@/limits';
import { Bench } from './bench';
import { runCapped } from './capped';
import { excesses } from './excesses';
import type { ExcessOutcome } from './run-excesses';

const HANGS_AFTER_MS = 170_000;
/** Signing in, the dashboard and the usual few about its entities. */
const MOST_COMMANDS = 30;
const tile = { type: 'tile', entity: 'light.kitchen' };

describe('under a cap on memory, and without flooding the server', () => {
  let outcomes: ExcessOutcome[];
  beforeAll(async () => {
    outcomes = await runCapped('run-excesses.ts', [], HANGS_AFTER_MS);
  });

  test.each(Object.entries(excesses).map(([name, [, shown]]) => [name, shown]))(
    '%s shows "%s"',
    (name, shown) => {
      const outcome = outcomes.find((each) => each.name === name);
      expect(outcome).toMatchObject({ texts: expect.stringContaining(shown), log: [] });
      expect(outcome?.commandCount).toBeLessThan(MOST_COMMANDS);
    },
  );
});

describe('on the phone', () => {
  let bench: Bench;
  beforeAll(async () => void (bench = await Bench.open()));
  afterAll(() => bench.phone.kill());

  const shown = () => bench.phone.texts(bench.widgetId).join(' ');
  const beside = (view) => ({ views: [view, { title: 'Other', cards: [tile] }] });

  test('a view past a limit leaves the other tabs in reach', async () => {
    await bench.show(excesses['too many cards'][0]());
    await bench.phone.tap(bench.widgetId, 'Show Small');
    expect(shown()).toMatch(/^Big Small Kitchen/);
  });

  test('a dashboard that grows past a limit says so in place of its old cards, until it is mended', async () => {
    const { phone } = bench;
    const edit = (cards) => (
      phone.app.builtInHome().setDashboard(beside({ cards })),
      phone.refresh(bench.widgetId)
    );
    await bench.show(beside({ cards: [tile] }));
    await edit(Array(LIMITS.listItems + 1).fill(tile));
    expect(shown()).toContain('The limit is 2,000 items in a list');
    expect(shown()).not.toContain('Kitchen');
    await edit(Array(LIMITS.listItems).fill(tile));
    expect(shown()).toContain('Kitchen');
  });

  test("a fault in a view's own config says so, and leaves the other tabs in reach", async () => {
    await bench.show(beside({ sections: [{ cards: [tile], visibility: [{ condition: { toString: 1 } }] }] }));
    expect(shown()).toContain('This view’s configuration has a fault');
    await bench.phone.tap(bench.widgetId, 'Show Other');
    expect(shown()).toContain('Kitchen');
  });

  test("a fault that no schema names costs one card, and is not told in the engine's words", async () => {
    await bench.show(beside({ cards: [{ ...tile, features: [{ type: { toString: 1 } }] }, tile] }));
    const cards = bench.phone.report(bench.widgetId).cards.map(({ texts }) => texts.join(' '));
    expect(cards).toEqual([
      'Card error Its options or data cannot be drawn',
      expect.stringMatching(/^Kitchen/),
    ]);
  });
});
