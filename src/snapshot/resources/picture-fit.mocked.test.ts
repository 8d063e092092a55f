import sharp from 'sharp';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { shrinkPicture } from '@/platform/shrink-picture';
import { fitPicture } from './picture-fit';

vi.mock('@/platform/shrink-picture', () => ({ shrinkPicture: vi.fn() }));

const large = await sharp({ create: { width: 1920, height: 1080, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** How pictures fare that arrive together, and take so many seconds each to shrink. */
async function outcomesOf(seconds: number[]): Promise<string[]> {
  for (const each of seconds) {
    vi.mocked(shrinkPicture).mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(() => resolve(new Uint8Array(1)), each * 1000)),
    );
  }
  const all = Promise.allSettled(seconds.map(() => fitPicture(large, 512)));
  await vi.advanceTimersByTimeAsync(60_000);
  return (await all).map(({ status }) => status);
}

test('the last of many large cameras does not run out of time while it waits', async () => {
  expect(await outcomesOf(Array(8).fill(1))).toEqual(Array(8).fill('fulfilled'));
});

test('a picture whose decoding hangs fails alone', async () => {
  expect(await outcomesOf([3600, 1])).toEqual(['rejected', 'fulfilled']);
});
