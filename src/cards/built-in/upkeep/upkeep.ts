import { defineCard, type CardKind } from '@/cards/core/card';
import { flagField, rawField } from '@/cards/core/fields';
import { summaryTile } from '@/cards/kit/tile/summary-tile';
import { actionControl } from '@/entities/actions';
import { inDomain, withStates } from '@/entities/inventory';
import { supports } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { Home } from '@/snapshot/home';
import { currentUser } from '@/snapshot/resources/server';
import { discoveryCount, repairCount } from '@/snapshot/resources/upkeep';

const schema = v.object({ hide_empty: flagField, vertical: flagField, tap_action: rawField });

const CAN_INSTALL = 1;

interface Chore {
  name: 'repairs' | 'updates' | 'discovered';
  icon: string;
  color: string;
  /** Where it is dealt with on the server. */
  page: string;
  count(home: Home): number | undefined;
}

/** A count of things that wait for an admin. Other users see nothing. */
function choreCard({ name, icon, color, page, count: countIn }: Chore): CardKind {
  return defineCard(schema, (config, context) => {
    const { t } = context.locale;
    if (!context.home.read(currentUser)?.isAdmin) return null;
    const count = countIn(context.home);
    if (config.hide_empty && !count) return null;
    const primary = t(`generated.${name}.title`);
    const action = config.tap_action ?? { action: 'navigate', navigation_path: page };
    const some = count ? t(`generated.${name}.some`, { count }) : t(`generated.${name}.none`);
    return summaryTile(context, {
      icon,
      color,
      primary,
      secondary: count === undefined ? undefined : some,
      vertical: config.vertical,
      control: actionControl(context, action, undefined, primary),
    });
  });
}

export const repairsCard = choreCard({
  name: 'repairs',
  icon: 'mdi:wrench',
  color: 'warning',
  page: '/config/repairs',
  count: (home) => home.read(repairCount),
});

export const updatesCard = choreCard({
  name: 'updates',
  icon: 'mdi:package-up',
  color: 'info',
  page: '/config/updates',
  count: (home) =>
    withStates(home, inDomain(home, 'update')).filter(
      ({ entity }) => entity.state === 'on' && supports(entity, CAN_INSTALL),
    ).length,
});

export const discoveredDevicesCard = choreCard({
  name: 'discovered',
  icon: 'mdi:devices',
  color: 'info',
  page: '/config/integrations/dashboard',
  count: (home) => home.read(discoveryCount),
});
