import { z } from 'zod';

/** How many times the usual number of cases is tried. Each further round has seeds of its own. */
export const ROUNDS = z.coerce.number().int().positive().default(1).parse(process.env.BAD_INPUT_ROUNDS);
export const SEED = z.coerce.number().int().default(0).parse(process.env.BAD_INPUT_SEED);
