import { holdsScript } from '../decluttering/scripted';

/** button-card marks JavaScript with three brackets. */
export function hasScript(value: unknown): boolean {
  return holdsScript(value, (each) => typeof each === 'string' && each.includes('[[['));
}
