import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { sizes, usePalette } from '../theme';

/** A house in elevation, with a leader from its lit window to a tile on a phone. */
export function HouseDrawing(): ReactElement {
  const { ink, panel } = usePalette();
  return (
    <Svg aria-hidden width="100%" height={240} viewBox="0 0 352 240">
      <G stroke={ink} strokeWidth={sizes.stroke} strokeLinejoin="round" strokeLinecap="round" fill="none">
        <Path d="M56 84V56h16v16" fill={panel} />
        <Path d="M40 104v88h160v-88L120 46Z" fill={panel} />
        <Path d="M24 112l96-70 96 70-4 6-92-67-92 67Z" fill={panel} />
        <Circle cx={120} cy={88} r={11} />
        <Path d="M109 88h22M120 77v22M56 128h32v32H56ZM72 128v32M56 144h32M52 164h40" />
        <Path d="M106 192v-56h28v56M128 164v5M100 192v-4h40v4" />
        <Rect x={152} y={128} width={32} height={32} fill={ink} fillOpacity={0.22} />
        <Path d="M168 128v32M152 144h32M148 164h40M16 192h208" />
        <Path d="M40 204v16M200 204v16M40 212h160M36 216l8-8M196 216l8-8" strokeWidth={1} />

        <Rect x={248} y={40} width={88} height={168} rx={12} fill={panel} />
        <Path d="M284 49h16M280 200h24M258 68h22" />
        <Rect x={256} y={78} width={34} height={24} rx={4} fill={ink} fillOpacity={0.22} />
        <Rect x={294} y={78} width={34} height={24} rx={4} />
        <Circle cx={265} cy={90} r={4} />
        <Circle cx={303} cy={90} r={4} />
        <Path d="M274 87h10M274 93h6M312 87h10M312 93h6" />
        <Rect x={256} y={106} width={72} height={44} rx={4} />
        <Path d="M262 140c8 0 8-14 16-14s8 8 15 8 9-18 16-18 7 8 13 8" />
        <Rect x={256} y={154} width={72} height={24} rx={4} />
        <Path d="M264 166h8M312 166h8M316 162v8M285 166h14" />

        <Path d="M184 144h48V90h24" strokeWidth={1} strokeDasharray="3 4" />
        <Circle cx={184} cy={144} r={2} fill={ink} />
      </G>
    </Svg>
  );
}
