import type { Point } from '@/scene/chart/chart';
import { barsOf, type Bucket } from './aggregate';

/**
 * A point for each bucket, `along` of the way through it. The line spans each unbroken stretch of
 * buckets from its start to its end, but not beyond `until`, and missing buckets are gaps.
 */
export function bucketPoints(buckets: Bucket[], along: number, until: number): Point[] {
  const points: Point[] = [];
  const known = barsOf(buckets);
  known.forEach(({ start, end: fullEnd, value }, at) => {
    const end = Math.max(start, Math.min(fullEnd, until));
    if (along > 0 && known[at - 1]?.end !== start) points.push({ time: start, value });
    points.push({ time: start + along * (end - start), value });
    if (known[at + 1]?.start === fullEnd) return;
    if (along < 1) points.push({ time: end, value });
    if (at < known.length - 1) points.push({ time: end, value: null });
  });
  return points;
}
