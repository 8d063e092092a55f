import { drawPage } from '@/dashboard/draw-page';
import { entityName } from '@/entities/name';
import type { Home } from '@/snapshot/home';
import type { Account } from '@/storage/accounts';
import { mayLeaveView, type WidgetConfig } from '@/storage/widget-configs';
import { freshOrStored } from './choices';
import { environmentOf } from './environment';
import { layOut, type ShownWidget } from './lay-out';
import { dashboardOf } from './shown-view';
import { verdictsIn } from './taps/verdict';

/** Something that acts on a cover tile only if `appearance.coverAllows` names it. */
export interface Allowance {
  id: string;
  /** Undefined for a service. */
  name?: string;
  /** `EVERY_SCRIPT` stands for it. */
  isScript: boolean;
}

const COVER_SIZE = { width: 352, height: 339 };
const NOTHING_ALLOWED = { onCover: true, coverAllows: [] };

/** Of every page that the tile can show, and of cards that a condition hides for now. */
export function loadAllowances(account: Account, config: WidgetConfig): Promise<Allowance[]> {
  return freshOrStored(account, (home) => allowancesIn({ ...config, showsHidden: true }, home));
}

function allowancesIn(config: ShownWidget, home: Home): Allowance[] | undefined {
  const env = { ...environmentOf(home), isSurvey: true };
  const dashboard = dashboardOf(config, env);
  if (typeof dashboard === 'string') return dashboard === 'unfetched' ? undefined : [];
  const others = mayLeaveView(config) ? dashboard.views.map(({ key }) => key) : [];
  const verdicts = [undefined, ...others].flatMap((view) => {
    const layout = layOut(config, COVER_SIZE, env, view);
    const pages = typeof layout === 'string' ? [] : layout.pages;
    return pages.flatMap((items) => verdictsIn(drawPage(items, env.theme), home, NOTHING_ALLOWED));
  });
  const found = new Map<string, Allowance>();
  for (const verdict of verdicts) {
    if (verdict.rule !== 'open' || !verdict.refusal) continue;
    for (const id of verdict.refusal.lacking) {
      const entity = home.state(id);
      // Allowing an entity allows all its controls, so one that is more than a script speaks for it.
      const isScript = verdict.refusal.isScript && found.get(id)?.isScript !== false;
      found.set(id, { id, name: entity && entityName(env, entity), isScript });
    }
  }
  return [...found.values()];
}
