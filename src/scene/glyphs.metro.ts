// Each build writes the parts, so that a widget task evaluates only those of its own icons.
export { partFor as glyphsNear } from './glyph-parts';
