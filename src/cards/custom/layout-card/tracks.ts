import { clamp } from '@/cards/kit/layout/placement';

const MOST_TRACKS = 24;
/** Room for that many, and short enough to be read quickly whatever it holds. */
const LONGEST_TEMPLATE = 1000;
const WIDEST = 100_000;

interface Track {
  least: number;
  /** Its share of the width, in `fr`. */
  share: number;
  most?: number;
}

/** Splits at a separator outside brackets. */
function split(css: string, separator: RegExp): string[] {
  const parts = [''];
  let depth = 0;
  for (const character of css) {
    depth += Number(character === '(') - Number(character === ')');
    if (depth === 0 && separator.test(character)) parts.push('');
    else parts[parts.length - 1] += character;
  }
  return parts.map((part) => part.trim()).filter(Boolean);
}

function call(css: string): { name: string; parts: string[] } | undefined {
  const [, name, inside] = /^([\w-]+)\(([^]*)\)$/.exec(css) ?? [];
  return name && inside ? { name, parts: split(inside, /,/) } : undefined;
}

/** A CSS length in dp. Undefined for one that depends on content, or that is calculated. */
function lengthOf(css: string, width: number): number | undefined {
  const { name, parts = [] } = call(css) ?? {};
  if (name === 'min' || name === 'max') {
    const lengths = parts.flatMap((part) => lengthOf(part, width) ?? []);
    return lengths.length > 0 ? Math[name](...lengths) : undefined;
  }
  const [, amount, unit] = /^(\d*\.?\d+)(px|%|vw|r?em)?$/.exec(css) ?? [];
  if (amount === undefined) return undefined;
  return (
    Math.min(Number(amount), WIDEST) *
    (unit === '%' || unit === 'vw' ? width / 100 : unit?.endsWith('em') ? 14 : 1)
  );
}

function trackOf(css: string, width: number): Track {
  const { name, parts = [] } = call(css) ?? {};
  const [least = css, most = css] = name === 'minmax' ? parts : [];
  const fixed = lengthOf(most, width);
  return {
    least: lengthOf(least, width) ?? 0,
    share: fixed === undefined ? (/^\d*\.?\d+fr$/.test(most) ? Math.min(parseFloat(most), WIDEST) : 1) : 0,
    most: fixed,
  };
}

/**
 * The widths of the columns of a `grid-template-columns`. They always add up to the width less the
 * gaps, since a widget cannot scroll sideways.
 */
export function columnWidths(
  template: string,
  {
    width,
    gap,
    cardCount,
    leastCount,
  }: { width: number; gap: number; cardCount: number; leastCount: number },
): number[] {
  const tracks = split(template.slice(0, LONGEST_TEMPLATE).replace(/\[[^\]]*\]/g, ' '), /\s/).flatMap(
    (css) => {
      const { name, parts: [count = '', pattern = ''] = [] } = call(css) ?? {};
      if (name !== 'repeat') return [trackOf(css, width)];
      const repeated = split(pattern, /\s/).map((each) => trackOf(each, width));
      const pitch = repeated.reduce((sum, { least, most }) => sum + (most ?? least) + gap, 0);
      const fitting = Math.floor((width + gap) / pitch);
      const times =
        count === 'auto-fill' ? fitting : count === 'auto-fit' ? Math.min(fitting, cardCount) : Number(count);
      return Array.from({ length: clamp(times || 1, 1, MOST_TRACKS) }, () => repeated).flat();
    },
  );
  while (tracks.length < Math.max(1, leastCount)) tracks.push({ least: 0, share: 1 });
  tracks.length = Math.min(tracks.length, Math.max(MOST_TRACKS, leastCount));

  const room = width - gap * (tracks.length - 1);
  const spare = Math.max(
    0,
    tracks.reduce((left, { most = 0 }) => left - most, room),
  );
  const shares = tracks.reduce((sum, { share }) => sum + share, 0) || 1;
  const wanted = tracks.map(({ least, share, most }) => Math.max(1, least, most ?? (spare * share) / shares));
  const total = wanted.reduce((sum, each) => sum + each, 0);
  return wanted.map((each) => (each * room) / total);
}
