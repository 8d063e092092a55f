import type { Color } from './nodes';

export interface Theme {
  dark: boolean;
  background: Color;
  card: Color;
  cardRadius: number;
  divider: Color;
  text: Color;
  secondaryText: Color;
  disabledText: Color;
  primary: Color;
  accent: Color;
  /** The neutral ground of buttons and tracks on a card. */
  control: Color;
  error: Color;
  warning: Color;
  success: Color;
  /** The server theme's CSS variables that are colours, by name without the leading dashes. */
  variables: Record<string, Color>;
}

/** Home Assistant's default colours, so that an owner recognises their dashboard. */
export const lightTheme: Theme = {
  dark: false,
  background: '#fafafa',
  card: '#ffffff',
  cardRadius: 12,
  divider: '#0000001f',
  text: '#141414',
  secondaryText: '#5e5e5e',
  disabledText: '#bdbdbd',
  primary: '#009ac7',
  accent: '#ff9800',
  control: '#bdbdbd33',
  error: '#db4437',
  warning: '#ffa600',
  success: '#43a047',
  variables: {},
};

export const darkTheme: Theme = {
  ...lightTheme,
  dark: true,
  background: '#111111',
  card: '#1c1c1c',
  divider: '#e1e1e11f',
  text: '#e1e1e1',
  secondaryText: '#9b9b9b',
  disabledText: '#6f6f6f',
  control: '#9b9b9b33',
};
