import * as v from 'valibot';

const whole = v.pipe(v.string(), v.toNumber(), v.integer());

/** How many times the usual number of cases is tried. Each further round has seeds of its own. */
export const ROUNDS = v.parse(v.pipe(whole, v.minValue(1)), process.env.BAD_INPUT_ROUNDS ?? '1');
export const SEED = v.parse(whole, process.env.BAD_INPUT_SEED ?? '0');
