import { Platform, type TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

const draftingPaper = {
  ground: '#f3f7fb',
  panel: '#ffffff',
  text: '#0d2340',
  secondaryText: '#475d78',
  ink: '#00629b',
  onInk: '#ffffff',
  wash: '#d3e5f3',
  rule: '#c3d3e4',
  grid: '#e0eaf4',
  good: '#17693c',
  warning: '#8a5300',
  error: '#b3261e',
};

export type Palette = typeof draftingPaper;

const blueprint: Palette = {
  ground: '#0a1b30',
  panel: '#102742',
  text: '#e4eefa',
  secondaryText: '#9fb6d1',
  ink: '#62d0ff',
  onInk: '#04243a',
  wash: '#173a5a',
  rule: '#28486d',
  grid: '#14304f',
  good: '#6fdc9f',
  warning: '#ffc266',
  error: '#ffb4ab',
};

/** In dp. */
export const sizes = { corner: 4, margin: 16, grid: 16, touch: 48, row: 56, stroke: 1.5, column: 600 };

export const fontFamilies = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  mono: 'RobotoMono_400Regular',
  monoMedium: 'RobotoMono_500Medium',
};

export type AppTheme = MD3Theme & { palette: Palette };

// Each weight is a family of its own, so the weight itself stays normal or the system would embolden it.
const regular = { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0.1 } as const;
const medium = { ...regular, fontFamily: fontFamilies.medium };
const allRegular = configureFonts({ config: regular });
const mediumVariants = ['titleLarge', 'titleMedium', 'titleSmall', 'headlineSmall', 'labelLarge'];

/** Android aligns text by the layout's direction. In a browser, Paper would pin it to the left. */
function textDirection(rightToLeft: boolean): TextStyle {
  return Platform.OS === 'web' && rightToLeft ? { textAlign: 'right', writingDirection: 'rtl' } : {};
}

function fontsOf(rightToLeft: boolean): MD3Theme['fonts'] {
  const variants = Object.entries(allRegular).map(([variant, font]) => [
    variant,
    { ...font, ...(mediumVariants.includes(variant) && medium), ...textDirection(rightToLeft) },
  ]);
  return Object.fromEntries(variants) as MD3Theme['fonts'];
}

export function themeOf(dark: boolean, rightToLeft: boolean): AppTheme {
  const [base, palette] = dark ? [MD3DarkTheme, blueprint] : [MD3LightTheme, draftingPaper];
  const { ground, panel, text, secondaryText, ink, onInk, rule, grid, error } = palette;
  return {
    ...base,
    palette,
    fonts: fontsOf(rightToLeft),
    roundness: sizes.corner,
    colors: {
      ...base.colors,
      primary: ink,
      onPrimary: onInk,
      primaryContainer: grid,
      onPrimaryContainer: text,
      secondary: ink,
      secondaryContainer: ink,
      onSecondaryContainer: onInk,
      background: ground,
      onBackground: text,
      surface: ground,
      onSurface: text,
      surfaceVariant: grid,
      onSurfaceVariant: secondaryText,
      outline: secondaryText,
      outlineVariant: rule,
      error,
      backdrop: `${blueprint.ground}99`,
      elevation: {
        level0: 'transparent',
        level1: panel,
        level2: panel,
        level3: panel,
        level4: panel,
        level5: panel,
      },
    },
  };
}

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
