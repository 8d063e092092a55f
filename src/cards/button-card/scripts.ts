import { holdsScript } from '../decluttering/scripted';

/** Stands for a value that a script decides. */
export const UNKNOWN = '[[[ ]]]';

/** button-card marks JavaScript with three brackets. */
export function hasScript(value: unknown): boolean {
  return holdsScript(value, (each) => typeof each === 'string' && each.includes('[[['));
}
