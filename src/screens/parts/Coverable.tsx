import { createContext, useState, type Context, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

type SetCovered = (isCovered: boolean) => void;

export const CoverContext: Context<SetCovered> = createContext<SetCovered>(() => undefined);

/** Out of reach of screen readers and the Tab key while a dialog lies over it. Paper sees to that only on iOS. */
export function Coverable(view: ViewProps): ReactElement {
  const [isCovered, setCovered] = useState(false);
  return (
    <CoverContext value={setCovered}>
      {/* Android would otherwise make this view only once it is hidden, and move the whole screen into it. */}
      <View {...view} collapsable={false} aria-hidden={isCovered} {...{ inert: isCovered }} />
    </CoverContext>
  );
}
