import { attributeText } from '@/entities/attribute-text';
import { lookUp } from '@/entities/lookup';
import { paletteColor } from '@/entities/palette';
import { hasNumericState, stateText } from '@/entities/state-text';
import { domainOf, textAttribute, type EntityState } from '@/home-assistant/entity';
import type { LineSeries, Point } from '@/scene/chart/chart';
import { faded } from '@/scene/color';
import type { Color } from '@/scene/nodes';
import type { History, SeriesRange } from '@/snapshot/resources/history';
import { HOUR } from '@/snapshot/resources/series/range';
import { serverConfig } from '@/snapshot/resources/server';
import { statistics } from '@/snapshot/resources/statistics';
import type { CardContext } from '../card';
import { bucketPoints } from '../series/bucket-points';
import { derived, historyPoints } from '../series/history-points';
import { statisticBuckets } from '../series/statistic-buckets';

const TEMPERATURES = ['current_temperature', 'temperature', 'target_temp_high', 'target_temp_low'] as const;
const HUMIDITIES = ['current_humidity', 'humidity'] as const;
const ACTION_COLORS = {
  heating: 'state-climate-heat',
  cooling: 'state-climate-cool',
  humidifying: 'state-humidifier-on',
  drying: 'state-climate-dry',
} as const;

type Action = keyof typeof ACTION_COLORS;
type Plotted = (typeof TEMPERATURES | typeof HUMIDITIES)[number];

/** Devices whose attributes are plotted. The first is shaded while the device is at work. */
const DEVICES: Record<string, { plotted: readonly Plotted[]; action?: string }> = {
  climate: { plotted: TEMPERATURES, action: 'hvac_action' },
  humidifier: { plotted: HUMIDITIES, action: 'action' },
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
  const actions = (device.action && history.attributes[device.action]) || [];
  const measured = historyPoints(history, device.plotted[0]);
  const shades = (Object.keys(ACTION_COLORS) as Action[])
    .filter((action) => actions.includes(action))
    .map((action) => {
      const points = derived(history, action, () =>
        measured.map((point, at) =>
          actions[Math.min(at, actions.length - 1)] === action ? point : { ...point, value: null },
        ),
      );
      const color = paletteColor(context.theme, ACTION_COLORS[action]) ?? nextColor();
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
  if (oldest <= history.from + HOUR || !entity.attributes.state_class) return [recorded];
  const query = {
    range: { name: `before-${range.name}`, start: range.start - HOUR },
    period: 'hour',
    types: ['mean', 'state'],
  } as const;
  // Only periods that are days old are shown, so most refreshes need not ask.
  const hourly = context.home.read({ ...statistics(entity.entityId, query), keep: { ms: HOUR } });
  if (!hourly) return [recorded];
  const older = derived(hourly, `before/${oldest}`, () => {
    const buckets = statisticBuckets(hourly, hourly.values.mean ? 'mean' : 'state');
    return bucketPoints(
      buckets.filter(({ start }) => start < oldest),
      0,
      oldest,
    );
  });
  return [{ line: stepLine(older, faded(color, 0.5)) }, recorded];
}
