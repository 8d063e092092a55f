import type { CardContext } from '@/cards/core/card';
import { bucketPoints } from '@/cards/kit/series/bucket-points';
import { derived, historyPoints } from '@/cards/kit/series/history-points';
import { statisticBuckets } from '@/cards/kit/series/statistic-buckets';
import { attributeText } from '@/entities/attribute-text';
import { paletteColor } from '@/entities/palette';
import { hasNumericState, stateText } from '@/entities/state-text';
import { domainOf, textAttribute, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import type { LineSeries, Point } from '@/scene/chart/chart';
import { faded } from '@/scene/color';
import type { Color } from '@/scene/nodes';
import type { History } from '@/snapshot/resources/history';
import { serverConfig } from '@/snapshot/resources/server';
import { statistics } from '@/snapshot/resources/statistics';
import { HOUR, type SeriesRange } from '@/time';

const TEMPERATURES = ['current_temperature', 'temperature', 'target_temp_high', 'target_temp_low'] as const;
const HUMIDITIES = ['current_humidity', 'humidity'] as const;
type Plotted = (typeof TEMPERATURES | typeof HUMIDITIES)[number];

interface Device {
  /** The first that has values is shaded while the device is at work. */
  plotted: readonly Plotted[];
  /** The attribute that says what it is doing. For a device that never says, its state stands in. */
  action?: string;
  /** By the name of a colour, the actions and states that are shaded in it. */
  shades?: Record<string, string[]>;
}

/** Devices whose attributes are plotted. */
const DEVICES: Record<string, Device> = {
  climate: {
    plotted: TEMPERATURES,
    action: 'hvac_action',
    shades: {
      'state-climate-heat': ['heating', 'preheating', 'defrosting', 'heat'],
      'state-climate-cool': ['cooling', 'cool'],
      'state-climate-dry': ['drying', 'dry'],
      'state-climate-fan_only': ['fan', 'fan_only'],
    },
  },
  humidifier: {
    plotted: HUMIDITIES,
    action: 'action',
    shades: { 'state-humidifier-on': ['humidifying', 'drying', 'on'] },
  },
  water_heater: { plotted: TEMPERATURES },
};

export interface NamedLine {
  line: LineSeries;
  /** Only what has a name is in the legend. */
  name?: string;
  present?: string;
}

export function attributesToRecord(entityId: string): string[] {
  const device = lookUp(DEVICES, domainOf(entityId));
  return device ? [...device.plotted, ...(device.action ? [device.action] : [])] : [];
}

/** Empty for a number without a unit, and undefined for an entity that is shown on a timeline. */
export function plottedUnit({ home, locale }: CardContext, entity: EntityState): string | undefined {
  const domain = domainOf(entity.entityId);
  if (hasNumericState(entity)) return textAttribute(entity, 'unit_of_measurement') ?? '';
  if (domain === 'zone') return locale.t('chart.people');
  if (domain === 'humidifier') return '%';
  return lookUp(DEVICES, domain) && (home.read(serverConfig)?.temperatureUnit ?? '');
}

export interface LineSource {
  entity: EntityState;
  name: string;
  history: History;
  range: SeriesRange;
  nextColor(): Color;
}

export function entityLines(context: CardContext, source: LineSource): NamedLine[] {
  const { entity, name, history, nextColor } = source;
  const device = lookUp(DEVICES, domainOf(entity.entityId));
  if (!device) return sensorLines(context, source);
  const lines = device.plotted
    .map((attribute) => ({ attribute, points: historyPoints(history, attribute) }))
    .filter(({ points }) => points.some(({ value }) => value !== null))
    .map(({ attribute, points }) => ({
      name: context.locale.t(`chart.line.${attribute}`, { name }),
      present:
        typeof entity.attributes[attribute] === 'number'
          ? attributeText(context, entity, attribute)
          : undefined,
      line: stepLine(points, nextColor()),
    }));
  const reported = (device.action && history.attributes[device.action]) || [];
  const actions = reported.some(Boolean) ? reported : history.states;
  const shaded = lines[0]?.line.points ?? [];
  const shades = Object.entries(device.shades ?? {})
    .filter(([, working]) => working.some((action) => actions.includes(action)))
    .map(([colorName, working]) => {
      const points = derived(history, colorName, () =>
        shaded.map((point, at) =>
          working.includes(String(actions[Math.min(at, actions.length - 1)]))
            ? point
            : { ...point, value: null },
        ),
      );
      const color = paletteColor(context.theme, colorName) ?? nextColor();
      return { line: { ...stepLine(points, color), width: 0, fill: { opacity: 0.2, toBottom: true } } };
    });
  return [...lines, ...shades];
}

function stepLine(points: Point[], color: Color): LineSeries {
  return { kind: 'line', points, color, curve: 'step', width: 1.5 };
}

/** The recorder forgets states after some days. Hourly statistics stand in for what came before, in a paler line. */
function sensorLines(
  context: CardContext,
  { entity, name, history, range, nextColor }: LineSource,
): NamedLine[] {
  const color = nextColor();
  const recorded = {
    name,
    present: stateText(context, entity),
    line: stepLine(historyPoints(history), color),
  };
  const oldest = history.times[0] ?? history.until;
  if (oldest <= history.from + HOUR || domainOf(entity.entityId) !== 'sensor') return [recorded];
  const query = {
    // The server converts the past to an entity's new unit, and a kept series must not outlast that.
    range: {
      name: `before-${range.name}-${plottedUnit(context, entity)}`,
      start: range.start - 2 * HOUR,
      hours: range.hours && range.hours + 2,
    },
    period: 'hour',
    types: ['mean', 'state'],
  } as const;
  // Only periods that are days old are shown, so most refreshes need not ask.
  const hourly = context.home.read({ ...statistics(entity.entityId, query), keep: { ms: HOUR } });
  if (!hourly) return [recorded];
  const older = derived(hourly, `before/${oldest}`, () => {
    // A row holds what was known when its hour ended, so a meter's reading must not be shown sooner.
    const buckets = statisticBuckets(hourly, hourly.values.mean ? 'mean' : 'state').map((bucket) => ({
      ...bucket,
      start: bucket.end,
      end: bucket.end + HOUR,
    }));
    return bucketPoints(
      buckets.filter(({ start }) => start < oldest),
      0,
      oldest,
    );
  });
  return [{ line: stepLine(older, faded(color, 0.5)) }, recorded];
}
