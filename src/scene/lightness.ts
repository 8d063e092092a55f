import { colord } from 'colord';
import type { Hex } from './nodes';

type Triple = [number, number, number];

/** From linear sRGB to CIE XYZ as shares of the D65 white, and back. colord's Lab has another white. */
const TO_XYZ: Triple[] = [
  [0.43395, 0.37621, 0.18984],
  [0.212673, 0.715152, 0.072175],
  [0.017757, 0.109468, 0.872775],
];
const FROM_XYZ: Triple[] = [
  [3.079954, -1.537139, -0.542816],
  [-0.921258, 1.876011, 0.045247],
  [0.052887, -0.204026, 1.151138],
];
/** Below this, Lab's cube root gives way to a straight line. */
const KNEE = 6 / 29;
/** One of the frontend's shades is 18 units of lightness, which is 116 times the root. */
const SHADE = 18 / 116;

const times = (matrix: Triple[], [one = 0, two = 0, three = 0]: number[]): number[] =>
  matrix.map((row) => row[0] * one + row[1] * two + row[2] * three);

/** The colour so many of the frontend's shades lighter, or darker if they are negative. */
export function lightened(color: Hex, shades: number): Hex {
  const { r, g, b, a } = colord(color).toRgb();
  const linear = [r / 255, g / 255, b / 255].map((each) =>
    each <= 0.04045 ? each / 12.92 : ((each + 0.055) / 1.055) ** 2.4,
  );
  const moved = times(TO_XYZ, linear)
    .map((each) => (each > KNEE ** 3 ? Math.cbrt(each) : each / (3 * KNEE ** 2) + 4 / 29) + shades * SHADE)
    .map((root) => (root > KNEE ? root ** 3 : 3 * KNEE ** 2 * (root - 4 / 29)));
  const [red = 0, green = 0, blue = 0] = times(FROM_XYZ, moved).map(
    (each) => 255 * (each <= 0.0031308 ? 12.92 * each : 1.055 * each ** (1 / 2.4) - 0.055),
  );
  return colord({ r: red, g: green, b: blue, a }).toHex();
}
