import { twoTone, type Mode, type Pairing } from './modes';
import type { Color, Hex } from './nodes';

export interface Theme<Tone extends Color = Color> {
  mode: Mode | 'both';
  /** Of the drawing that it serves, if that is for both modes. */
  pairing?: Pairing;
  background: Tone;
  card: Tone;
  cardRadius: number;
  divider: Tone;
  text: Tone;
  secondaryText: Tone;
  disabledText: Tone;
  primary: Tone;
  accent: Tone;
  /** The neutral ground of buttons and tracks on a card. */
  control: Tone;
  error: Tone;
  warning: Tone;
  success: Tone;
  /** The server theme's CSS variables that are colours, by name without the leading dashes. */
  variables: Record<string, Tone>;
}

/** Home Assistant's default colours, so that an owner recognises their dashboard. */
export const lightTheme: Theme<Hex> = {
  mode: 'light',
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

export const darkTheme: Theme<Hex> = {
  ...lightTheme,
  mode: 'dark',
  background: '#111111',
  card: '#1c1c1c',
  divider: '#e1e1e11f',
  text: '#e1e1e1',
  secondaryText: '#9b9b9b',
  disabledText: '#6f6f6f',
  control: '#9b9b9b33',
};

/** For a colour that the theme does not hold. */
export function byMode({ mode }: Theme, onLight: Color, onDark: Color): Color {
  if (mode === 'both') return twoTone(onLight, onDark);
  return mode === 'dark' ? onDark : onLight;
}

/** For a choice of more than a colour. It costs a second drawing. */
export function isDark({ mode, pairing }: Theme): boolean {
  if (mode === 'both' && pairing) pairing.isUneven = true;
  return mode === 'dark';
}
