import type { Control } from '@/entities/actions';
import type { Color } from '@/scene/nodes';
import type { StepTap, Tap } from '@/scene/tap';
import type { Theme } from '@/scene/theme';

/** One thing to press, shown as an icon, a text or both. */
export interface Button {
  icon?: string;
  text?: string;
  /** Its effect, for a screen reader. */
  label: string;
  /** Absent while the button is disabled. */
  tap?: Tap;
  /** Drawn dim like a disabled one, but it keeps its tap, which knows the limit. */
  atLimit?: boolean;
  selected?: boolean;
  /** The last to be left out of a row that is too narrow. */
  isMain?: boolean;
  /** Replaces the control's colour while the button is selected. */
  color?: Color;
}

export interface SwitchModel {
  kind: 'switch';
  on: boolean;
  icon?: string;
  label: string;
  tap?: Tap;
}

export interface ButtonsModel {
  /** Swatches are buttons that show nothing but their colour. */
  kind: 'buttons' | 'swatches';
  buttons: Button[];
}

export interface SelectModel {
  /** Segments give way to a cycler where they do not fit. */
  kind: 'segments' | 'cycler';
  /** What is being chosen, which a cycler shows while no option is selected. */
  title: string;
  options: Button[];
  /** Lets a cycler's presses add up, so that the options on the way are not sent. It lists them in their order. */
  steps?: Omit<StepTap, 'by'>;
  /** Replaces the cycler where passing through the options on the way to one would do harm. */
  overflow?: Button;
}

export interface SliderModel {
  kind: 'slider';
  value: number | undefined;
  min: number;
  max: number;
  step: number;
  /** No zone sets the minimum, where that would only switch the device off. */
  skipsMin?: boolean;
  /** Colours along the track, on which a cursor marks the value. */
  gradient?: Color[];
  color?: Color;
  /** Stands in where the zones would be so few that one tap could make a harmful jump. */
  whenCramped?: SteppersModel;
  set(value: number): Control;
}

export interface Stepper {
  text: string;
  /** Without its unit, for where the whole text does not fit. */
  shortText?: string;
  down: Button;
  up: Button;
}

export interface SteppersModel {
  kind: 'steppers';
  /** One, or the two ends of a range. */
  steppers: Stepper[];
}

export interface PairModel {
  kind: 'pair';
  /** Side by side, the first with more of the room. */
  sliders: [SliderModel, SliderModel];
}

export interface RowModel {
  kind: 'row';
  main: ControlModel;
  /** A square button at the end, left out where the row is too narrow. */
  trailing: Button;
}

/** What a control offers, apart from how it looks. */
export type ControlModel =
  SwitchModel | ButtonsModel | SelectModel | SliderModel | SteppersModel | PairModel | RowModel;

export interface ControlLook {
  theme: Theme;
  color: Color;
  /** The value shown is a tap's, which the server has not confirmed. */
  pending?: boolean;
  /** The entity is unavailable: the control is drawn dim, and has no tap areas. */
  disabled?: boolean;
  radius?: number;
  /** A selected button is only tinted, and its face has the colour. */
  isQuiet?: boolean;
  /** Makes the button that stands for those which a row has no room for. */
  more?(): Button;
}
