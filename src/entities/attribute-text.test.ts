import { expect, test } from 'vitest';
import { testContext, testEntity, testLocale } from '@/cards/testing';
import { serverLanguage, translations } from '@/snapshot/resources/translations';
import { attributeText } from './attribute-text';

test("a device class has the server's name for it, if there is one", () => {
  const words = translations(serverLanguage(testLocale()), 'entity_component', 'sensor');
  const context = testContext({ resources: [[words, { 'pm25.name': 'PM2.5' }]] });
  const textOf = (device_class) =>
    attributeText(context, testEntity('sensor.air', '4', { device_class }), 'device_class');
  expect(['pm25', 'pollen'].map(textOf)).toEqual(['PM2.5', 'pollen']);
});
