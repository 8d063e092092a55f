import type { ReactElement } from 'react';

const day = {
  sky: ['#6fb1e4', '#bfe0f2', '#fde6c4'],
  orb: '#fff6d9',
  hills: ['#9cc3d3', '#5f9fae', '#2f7184', '#17485f'],
  window: '#d8eef5',
};

const night: typeof day = {
  sky: ['#070f26', '#1b2a5a', '#6b4a7e'],
  orb: '#e9edff',
  hills: ['#3b3a6e', '#272c59', '#171f43', '#0c142d'],
  window: '#ffc266',
};

const ridges = [
  'M0 560C120 470 230 500 330 548S560 470 800 540',
  'M0 640C140 590 260 610 380 655S620 590 800 620',
  'M0 735C160 690 300 735 420 728S660 690 800 715',
  'M0 800C140 770 260 768 400 786S660 800 800 770',
];

/** Scattered by two irrational steps, so that the sky is the same on every visit. */
const stars = Array.from({ length: 90 }, (_, n) => ({
  cx: ((n * 0.7548777) % 1) * 800,
  cy: ((n * n * 0.5698403) % 1) * 480,
  r: 0.5 + (n % 3) * 0.35,
}));

export function Wallpaper({ dark }: { dark: boolean }): ReactElement {
  const { sky, orb, hills, window } = dark ? night : day;
  return (
    <svg className="wallpaper" aria-hidden viewBox="0 0 800 900" preserveAspectRatio="xMidYMax slice">
      <linearGradient id="sky" x2="0" y2="0.68">
        {sky.map((color, index) => (
          <stop key={color} offset={index / 2} stopColor={color} />
        ))}
      </linearGradient>
      <rect width="800" height="900" fill="url(#sky)" />
      {dark && stars.map((star) => <circle key={star.cx} {...star} fill={orb} opacity="0.7" />)}
      <circle cx="530" cy="118" r="62" fill={orb} opacity="0.14" />
      <circle cx="530" cy="118" r="36" fill={orb} />
      {ridges.map((ridge, index) => (
        <path key={ridge} d={`${ridge}V900H0Z`} fill={hills[index]} />
      ))}
      <path d="M250 782v-34h-6l30-24 12 9.5V726h7v13l11 9h-6v34Z" fill={hills[3]} />
      <path d="M258 752h11v11h-11ZM279 752h11v11h-11Z" fill={window} />
      <path
        d="M308 782l12-44 12 44ZM222 782l9-32 9 32ZM540 800l12-46 12 46ZM562 800l9-33 9 33Z"
        fill={hills[3]}
      />
    </svg>
  );
}
