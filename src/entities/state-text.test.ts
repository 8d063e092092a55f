import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testContext, testEntity, testLocale } from '@/cards/testing';
import { serverLanguage, translations } from '@/snapshot/resources/translations';
import { stateParts, stateText } from './state-text';

const watts = (state) => testEntity('sensor.power', state, { unit_of_measurement: 'W' });
const withPrecision = (displayPrecision) =>
  testContext({ displays: [{ entityId: 'sensor.power', displayPrecision }] });

test.each([
  ['1234.50', '1,234.50 W'],
  ['1e-05', '0.00001 W'],
  ['1.5e+16', '15,000,000,000,000,000 W'],
  ['low', 'low W'],
  ['unavailable', 'Unavailable'],
])('without a precision, %s keeps its own digits', (state, text) => {
  expect(stateText(testContext(), watts(state))).toBe(text);
});

test('a precision gives exactly that many decimals, rounded', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -1e6, max: 1e6, noNaN: true }),
      fc.integer({ min: 0, max: 6 }),
      (value, digits) => {
        const shown = stateParts(withPrecision(digits), watts(String(value))).value;
        expect(shown.split('.')[1]?.length ?? 0).toBe(digits);
        expect(Math.abs(Number(shown.replaceAll(',', '')) - value)).toBeLessThanOrEqual(
          0.5 / 10 ** digits + 1e-9,
        );
      },
    ),
    { seed: 1 },
  );
});

test('the value and the unit come apart, and join as the language has it', () => {
  const humidity = testEntity('sensor.h', '54.5', { unit_of_measurement: '%' });
  const price = testEntity('sensor.p', '-3.5', { unit_of_measurement: 'EUR', device_class: 'monetary' });
  const german = testContext({}, { locale: testLocale('de') });
  expect(stateParts(testContext(), humidity)).toEqual({ value: '54.5', unit: '%', text: '54.5%' });
  expect(stateText(german, humidity)).toBe('54,5 %');
  expect(stateParts(testContext(), price)).toEqual({ value: '-3.50', unit: '€', text: '-€3.50' });
  expect(stateParts(german, price)).toMatchObject({ value: '-3,50', unit: '€' });
});

test('words come from the integration, then the device class, then the domain', () => {
  const context = testContext({
    displays: [{ entityId: 'cover.a', platform: 'acme', translationKey: 'flap' }],
    resources: [
      [translations(serverLanguage(testLocale()), 'entity', 'acme'), { 'cover.flap.state.open': 'Raised' }],
      [
        translations(serverLanguage(testLocale()), 'entity_component', 'cover'),
        {
          'door.state.open': 'Ajar',
          'door.state.closed': 'Shut',
          '_.state.closed': 'Closed',
          '_.state.opening': 'Opening',
        },
      ],
    ],
  });
  const door = testEntity('cover.a', 'open', { device_class: 'door' });
  const texts = ['open', 'closed', 'opening', 'half_way'].map((state) => stateText(context, door, state));
  expect(texts).toEqual(['Raised', 'Shut', 'Opening', 'half_way']);
});

test('before the words are fetched, a state is made readable', () => {
  expect(stateText(testContext(), testEntity('climate.a', 'fan_only'))).toBe('Fan only');
});

test("a time without a zone is not shifted, and a moment is shown in the phone's zone", () => {
  const context = testContext({}, { locale: { ...testLocale(), timeZone: 'America/Los_Angeles' } });
  expect(stateText(context, testEntity('date.a', '2026-03-04'))).toBe('March 4, 2026');
  expect(stateText(context, testEntity('time.a', '07:30:00'))).toBe('07:30');
  expect(stateText(context, testEntity('scene.a', '2026-03-04T02:00:00+00:00'))).toBe(
    'March 3, 2026 at 18:00',
  );
});
