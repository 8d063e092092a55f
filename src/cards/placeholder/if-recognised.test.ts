import { expect, test } from 'vitest';
import { shown } from '../adapters/testing';

test("a custom card in a format that its adapter does not know is a placeholder, and a built-in one's is an error", () => {
  expect(shown({ type: 'custom:compass-card', entity: 'sensor.bearing' }).drawn).toEqual(['placeholder']);
  expect(shown({ type: 'custom:weather-card', layout: 'wide' }).drawn).toEqual(['placeholder']);
  expect(shown({ type: 'gauge' }).drawn).toEqual(['error']);
});
