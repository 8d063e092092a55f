import type { CardContext } from '@/cards/core/card';
import { sourceColor, untrackedColor } from '@/cards/kit/energy/colors';
import type { NamedDevice } from '@/cards/kit/energy/model/devices';
import { SUPPLIERS, type Flows } from '@/cards/kit/energy/model/flows';
import type { Stage, Stream } from '@/cards/kit/energy/sankey/draw-sankey';
import { sum } from '@/libraries/d3-array';
import type { Consumer } from '@/snapshot/resources/energy';
import { serverConfig } from '@/snapshot/resources/server';

export type DeviceStage = NamedDevice & Stage;

/** More stages than this in a column cannot all be labelled on a phone. */
const MOST_IN_COLUMN = 7;
/** Less than this share of a stage is the noise of subtracting its parts. */
const NOISE = 1e-6;

export function homeStage({ home, locale, theme }: CardContext, value: number): Stage {
  return {
    name: home.read(serverConfig)?.locationName ?? locale.t('energy.name.home'),
    color: theme.primary,
    value,
  };
}

/** From the grid, the sun and the battery to the home, the battery and the grid. */
export function supplyStreams({ locale, theme }: CardContext, flows: Flows, home: Stage): Stream[] {
  const stage = (type: (typeof SUPPLIERS)[number], takes: boolean, value: number): Stage => ({
    name: locale.t(`energy.name.${type}`),
    color: sourceColor(theme, type, takes),
    value,
  });
  const consumers: [Consumer, Stage][] = [
    ['home', home],
    ['battery', stage('battery', true, flows.taken.battery)],
    ['grid', stage('grid', true, flows.taken.grid)],
  ];
  const suppliers = (['battery', 'grid', 'solar'] as const).map((type) => ({
    type,
    from: stage(type, false, flows.given[type]),
  }));
  return consumers.flatMap(([consumer, to]) =>
    suppliers.map(({ type, from }) => ({ from, to, value: flows.sent(type, consumer) })),
  );
}

/** From the home to its devices, and on to those that they feed as far as a column has room. */
export function deviceStreams({ locale, theme }: CardContext, home: Stage, all: DeviceStage[]): Stream[] {
  const devices = all.filter(({ value }) => value > 0).sort((one, other) => other.value - one.value);
  function branches(from: Stage, parts: Stage[]): Stream[] {
    if (parts.length === 0) return [];
    const shown = parts.length < MOST_IN_COLUMN ? parts : parts.slice(0, MOST_IN_COLUMN - 2);
    const valueOf = (stages: Stage[]): number => sum(stages, ({ value }) => value);
    const rest = [
      {
        name: locale.t('energy.other'),
        color: theme.secondaryText,
        value: valueOf(parts.slice(shown.length)),
      },
      {
        name: locale.t('energy.untrackedShort'),
        color: untrackedColor(theme),
        value: from.value - valueOf(parts),
      },
    ].filter(({ value }) => value > from.value * NOISE);
    return [...shown, ...rest].map((to) => ({ from, to, value: to.value }));
  }

  const first = branches(
    home,
    devices.filter(({ parent }) => !devices.some(({ id }) => id === parent)),
  );
  const second: Stream[] = [];
  for (const device of devices.filter((each) => first.some(({ to }) => to === each))) {
    const onward = branches(
      device,
      devices.filter(({ parent }) => parent === device.id),
    );
    if (second.length + onward.length <= MOST_IN_COLUMN) second.push(...onward);
  }
  return [...first, ...second];
}
