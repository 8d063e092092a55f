import { expect, test, vi } from 'vitest';
import { redirectSystemPath } from '../../app/+native-intent';

const getInitialURL = vi.hoisted(() => vi.fn());
vi.mock('react-native', () => ({ Linking: { getInitialURL } }));

const ROOT = 'hawidget:///';
const CARD = 'hawidget://dashboard/7';

test('the link that opened the app is followed even if the router has given up on it', async () => {
  getInitialURL.mockResolvedValue(CARD);
  expect(await redirectSystemPath({ path: ROOT, initial: true })).toBe(CARD);
  expect(await redirectSystemPath({ path: 'hawidget://configure/7', initial: false })).toContain('configure');
});

test('without a link, or an answer, the app opens as usual', async () => {
  getInitialURL.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('No activity'));
  expect(await redirectSystemPath({ path: ROOT, initial: true })).toBe(ROOT);
  expect(await redirectSystemPath({ path: ROOT, initial: true })).toBe(ROOT);
});
