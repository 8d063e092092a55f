import { capitalised } from '@/entities/words';

export interface KindHint {
  icon: string;
  /** On the server it is a picture or a graph, and not a row. */
  isLarge?: boolean;
}

const HINTS: [RegExp, KindHint][] = [
  [/camera|frigate|webrtc|gallery/, { icon: 'cctv', isLarge: true }],
  [/radar|map|floorplan|floor3d/, { icon: 'map-outline', isLarge: true }],
  [/graph|chart|plot|sankey/, { icon: 'chart-line', isLarge: true }],
  [/flow|energy|power|solar/, { icon: 'lightning-bolt-outline', isLarge: true }],
  [/weather|forecast|rain|wind\b/, { icon: 'weather-partly-cloudy', isLarge: true }],
  [/calendar|schedul|planner/, { icon: 'calendar-blank-outline', isLarge: true }],
  [/remote|roku|\btv\b/, { icon: 'remote-tv', isLarge: true }],
  [/iframe|webpage|html/, { icon: 'web', isLarge: true }],
  [/table|list/, { icon: 'table', isLarge: true }],
  [/media|spotify|sonos|music/, { icon: 'music-note' }],
  [/search/, { icon: 'magnify' }],
  [/button/, { icon: 'gesture-tap-button' }],
];

/** What a card's type suggests about it. */
export function kindHint(type: string): KindHint {
  return HINTS.find(([words]) => words.test(type))?.[1] ?? { icon: 'card-text-outline' };
}

export function kindName(type: string): string {
  return capitalised(type.replace(/^custom:|-card$/g, '').replace(/[-_]/g, ' '));
}
