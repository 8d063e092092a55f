import type { ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { fontFamilies, usePalette } from '../theme';

/** The room that a dimension line takes beside what it measures. */
export const DIMENSION_BAND = 24;

interface DimensionLineProps {
  length: number;
  label: string;
  vertical?: boolean;
}

export function DimensionLine({ length, label, vertical }: DimensionLineProps): ReactElement {
  const { ink } = usePalette();
  const middle = DIMENSION_BAND / 2;
  const arm = Math.max(0, (length - label.length * 7.2) / 2 - 8);
  const ends = `M0.5 ${middle - 5}v10M${length - 0.5} ${middle - 5}v10`;
  return (
    <Svg aria-hidden width={vertical ? DIMENSION_BAND : length} height={vertical ? length : DIMENSION_BAND}>
      <G transform={vertical ? `translate(0 ${length}) rotate(-90)` : undefined}>
        <Path d={`${ends}M0 ${middle}h${arm}M${length} ${middle}h${-arm}`} stroke={ink} />
        <Text
          x={length / 2}
          y={middle + 4}
          textAnchor="middle"
          fill={ink}
          fontFamily={fontFamilies.mono}
          fontSize={12}
        >
          {label}
        </Text>
      </G>
    </Svg>
  );
}
