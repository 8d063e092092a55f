import { expect, test } from 'vitest';
import { testContext } from '@/cards/testing';
import { shortcutBadge } from './shortcut-badge';

test.each([
  ['/lovelace/cellar', { content: 'Cellar', icon: 'view-compact' }],
  ['/home', { content: 'Overview' }],
])('a shortcut to %s is named after that page', (navigation_path, badge) => {
  const context = testContext({}, { dashboard: { views: [{ path: 'cellar', title: 'Cellar' }] } });
  const tap_action = { action: 'navigate', navigation_path };
  expect(shortcutBadge({ tap_action }, context)).toMatchObject([badge]);
});
