/** What an entity will look like if a call works. It is drawn at once, marked as pending. */
export interface Expectation {
  entityId: string;
  state?: string;
  attributes?: Record<string, unknown>;
  /** It will change, though nobody can say into what. */
  changes?: boolean;
  /** The service is not its own, as a reload is not, and may work while it is unavailable. */
  isIndirect?: boolean;
}

export interface ServiceCall {
  domain: string;
  service: string;
  data?: Record<string, unknown>;
  target?: Record<string, unknown>;
}

/** The dashboard's own request to ask first. Risky calls are asked about whether or not it is set. */
export interface Confirmation {
  text?: string;
  /** The widget asks of its own accord, at a control that the server's dashboard lacks. */
  isOurs?: boolean;
}

export interface CallTap extends ServiceCall {
  kind: 'call';
  expect?: Expectation[];
  /** It is sent only if the one entity that it names still has this state. */
  ifState?: string;
  confirm?: Confirmation;
}

export type StepValue = number | string;

/** One press of a stepper, or of an arrow between options. Presses add up, and one call goes out after a pause. */
export interface StepTap {
  kind: 'step';
  entityId: string;
  /** The attribute that holds the value; without it, the state does. */
  attribute?: string;
  /** The value in the picture that was tapped, with earlier presses included. */
  shown: StepValue;
  /** Signed size of one step. */
  by: number;
  min?: number;
  max?: number;
  /** The only values to go to. */
  options?: StepValue[];
  /** The state that any new value but 0 leads to, as an effect switches its light on. */
  wakes?: string;
  domain: string;
  service: string;
  /** The key of the new value in the call's data. */
  field: string;
  /** Attributes that the service demands alongside, such as the other end of a range. */
  alongside?: string[];
}

/** A tap that can wait for a confirming one. */
export type GuardedTap =
  | CallTap
  /** Opens the full dashboard at the shown view, with the entity's dialog if one is named. */
  | { kind: 'open'; entityId?: string; confirm?: Confirmation }
  /** A dashboard's `navigate` action: a view inside the widget, else a page on the server. */
  | { kind: 'navigate'; path: string; confirm?: Confirmation }
  | { kind: 'url'; url: string; confirm?: Confirmation };

/** Stands in for a tap that needs confirming. The tap rules make it; cards never do. */
export interface AskTap {
  kind: 'ask';
  question: string;
  tap: GuardedTap;
  /** The tapped area, which the Confirm control keeps clear of. */
  from: { x: number; y: number; width: number; height: number };
}

/** Plain data, since it travels through Android and may come back to a new process. */
export type Tap =
  | GuardedTap
  | StepTap
  | AskTap
  | { kind: 'confirm'; questionId: string }
  | { kind: 'dismiss' }
  | { kind: 'view'; view: string }
  | { kind: 'back' }
  | { kind: 'page'; page: number }
  /** Opens the index, at the sheet that these entries lead to, one inside another. */
  | { kind: 'index'; path: number[] }
  | { kind: 'refresh' }
  | { kind: 'edit-account' }
  | { kind: 'configure' };
