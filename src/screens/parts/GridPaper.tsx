import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { sizes, usePalette } from '../theme';
import { Panel } from './Panel';

/** The squared sheet that lies behind a drawing. It is washed where that is as white as the paper. */
export function GridPaper({ washed, children }: { washed?: boolean; children: ReactNode }): ReactElement {
  const { grid, rule, wash } = usePalette();
  const id = useId();
  return (
    <Panel>
      <View style={washed && { backgroundColor: wash }}>
        <Svg aria-hidden style={StyleSheet.absoluteFill} width="100%" height="100%">
          <Defs>
            <Pattern id={id} width={sizes.grid} height={sizes.grid} patternUnits="userSpaceOnUse">
              <Path
                d={`M${sizes.grid - 0.5} 0V${sizes.grid - 0.5}H0`}
                stroke={washed ? rule : grid}
                fill="none"
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
        <View>{children}</View>
      </View>
    </Panel>
  );
}
