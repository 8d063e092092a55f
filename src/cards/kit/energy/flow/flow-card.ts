import type { Card, CardContext } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import type { Block } from '@/cards/core/row';
import { lookUp } from '@/look-up';
import type { Color, SceneNode, Size } from '@/scene/nodes';
import { box, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Consumer, Supplier } from '@/snapshot/resources/energy';
import { controlArea } from '../../actions/control';
import { linkControl } from '../../actions/link';
import { iconEmblem } from '../../cell/emblem';
import { plainFigure, type Visual } from '../../cell/gist';
import { gistShape } from '../../cell/gist-shape';
import { rowsVisual } from '../../cell/rows';
import { padded, stacked } from '../../layout/block';
import { blockCard, CARD_INSET } from '../../layout/block-card';
import { cardSurface } from '../../layout/surface';
import { titleHeader } from '../../series/graph-card';
import { cardTop, edgeInset } from '../../text/card-title';
import { roundedText, UNKNOWN } from '../amounts';
import { sourceColor } from '../colors';
import { openControl } from '../define-energy-card';
import { SUPPLIERS, type Flows } from '../model/flows';
import { addsUpWithout } from '../model/rates';
import { diagramHeight, drawDiagram, type Diagram, type Link } from './diagram';
import type { Station, StationLine } from './station';
import { stationList } from './station-list';

export interface Circuit {
  flows: Flows;
  /** The sources that the home has. */
  present: Supplier[];
  /** Those of them whose amounts are not known. */
  unknown: Supplier[];
  /** The home's amount is from a meter of its own. */
  isMetered: boolean;
  exports: boolean;
  /** Per cent. */
  batteryLevel: number | undefined;
  /** What devices with circles of their own use, where the home's amount is to leave it out. */
  shownApart?: number;
  levelDecimals?: number;
  amountText(amount: number, place: Supplier | 'home'): string;
}

const FOOTER = 44;
const LEAST_WIDTH = 220;
/** A diagram that a page would shrink further becomes a list. */
const LEAST_SCALE = 0.8;
/** Away from the diagram an arrow points at nothing, so a row says what it means. */
const ARROW_PHRASES = {
  'arrow-left': 'energy.taken.grid',
  'arrow-right': 'energy.given.grid',
  'arrow-down': 'energy.taken.battery',
  'arrow-up': 'energy.given.battery',
} as const;

function batteryIcon(level: number | undefined): string {
  if (level === undefined) return 'battery-high';
  if (level <= 5) return 'battery-alert-variant-outline';
  return level >= 95 ? 'battery' : `battery-${Math.round(level / 10) * 10}`;
}

/** The grid, the sun, a battery and the home, with the lines between them. */
export function circuitDiagram(context: CardContext, circuit: Circuit): Diagram {
  const { theme, locale } = context;
  const { flows, unknown, batteryLevel, exports, shownApart = 0 } = circuit;
  const addsUp = addsUpWithout(context, unknown);
  const sent = (from: Supplier, to: Consumer): number => (addsUp ? flows.sent(from, to) : 0);
  function amountText(amount: number, place: Supplier | 'home'): string {
    const isKnown = place === 'home' ? addsUp || circuit.isMetered : !unknown.includes(place);
    return isKnown ? circuit.amountText(amount, place) : UNKNOWN;
  }
  const color = (type: Supplier, takes?: boolean): Color => sourceColor(theme, type, takes);
  const line = (type: 'grid' | 'battery', takes: boolean, icon?: string): StationLine => ({
    text: amountText(takes ? flows.taken[type] : flows.given[type], type),
    color: color(type, takes),
    icon,
  });
  const faces: Record<Supplier, Omit<Station, 'name' | 'color'>> = {
    solar: { icon: 'solar-power', lines: [{ text: amountText(flows.given.solar, 'solar') }] },
    grid: {
      icon: 'transmission-tower',
      lines: exports
        ? [line('grid', true, 'arrow-left'), line('grid', false, 'arrow-right')]
        : [line('grid', false)],
    },
    battery: {
      icon: batteryIcon(batteryLevel),
      note:
        batteryLevel === undefined
          ? undefined
          : roundedText(locale, batteryLevel, '%', circuit.levelDecimals ?? 0),
      lines: [line('battery', true, 'arrow-down'), line('battery', false, 'arrow-up')],
    },
  };
  const link = (from: Supplier, to: Consumer): Link => ({
    from,
    to,
    amount: sent(from, to),
    color: to === 'home' || from === 'grid' ? color(from) : color(to, true),
  });
  const sources = circuit.present.map((type) => [
    type,
    { ...faces[type], name: locale.t(`energy.name.${type}`), color: color(type) },
  ]);
  const home: Station = {
    name: locale.t('energy.name.home'),
    icon: 'home',
    color: theme.primary,
    lines: [{ text: amountText(Math.max(0, flows.used - shownApart), 'home') }],
    shares: SUPPLIERS.map((type) => ({ value: sent(type, 'home'), color: color(type) })),
  };
  const sells = flows.sent('battery', 'grid') > flows.sent('grid', 'battery');
  return {
    stations: { ...Object.fromEntries(sources), home },
    links: [
      ...SUPPLIERS.map((type) => link(type, 'home')),
      ...(exports ? [link('solar', 'grid')] : []),
      link('solar', 'battery'),
      sells ? link('battery', 'grid') : link('grid', 'battery'),
    ],
  };
}

/** A flow diagram under a title, and above a link to the dashboard at `path`. */
export function flowCard(
  context: CardContext,
  diagram: Diagram,
  title?: string,
  path?: string,
  label?: string,
): Card {
  const { theme, locale } = context;
  const header = titleHeader(context, title);
  const footer = path ? FOOTER : 0;
  const height = (width: number): number =>
    (header?.(width, false).height ?? 12) + diagramHeight(diagram, width - 2 * CARD_INSET) + 12 + footer;

  function dashboardLink({ width, height: bottom }: Size): SceneNode[] {
    if (!path) return [];
    const words = label || locale.t('energy.goToDashboard');
    const area = rect(0, bottom - FOOTER, width, FOOTER);
    const line = { ...area, x: CARD_INSET, width: width - 2 * CARD_INSET };
    return [
      box({ ...area, height: 1 }, { fill: theme.divider }),
      text(line, words, { size: 14, minSize: 11, weight: 500, color: theme.primary }),
      ...controlArea(area, linkControl(context, path, locale.t('energy.energy')), theme.cardRadius),
    ];
  }

  function draw(size: Size): SceneNode[] {
    const top = header?.(size.width, size.height < height(size.width) * 0.85) ?? { height: 12, nodes: [] };
    const area = rect(
      CARD_INSET,
      top.height,
      size.width - 2 * CARD_INSET,
      size.height - top.height - 12 - footer,
    );
    return [
      cardSurface(size, theme),
      ...top.nodes,
      ...drawDiagram(area, diagram, theme),
      ...controlArea(whole(size), openControl(context, title), theme.cardRadius),
      ...dashboardLink(size),
    ];
  }
  function directed(name: string, arrow: string | undefined): string {
    const phrase = lookUp(ARROW_PHRASES, arrow);
    return phrase ? locale.t(phrase, { name }) : name;
  }

  function forCell(): CellShape {
    const { home, ...others } = diagram.stations;
    const rows = Object.values(others).flatMap(({ name, icon, color, lines }) =>
      lines.map((line) => ({
        label: directed(name, line.icon),
        icon: line.icon ?? icon,
        color: line.color ?? color,
        detail: line.text,
      })),
    );
    const least = { width: 300, height: diagramHeight(diagram, 320) };
    const drawn: Visual = {
      least,
      wishedHeight: least.height,
      tellsAll: true,
      draw: (area) => drawDiagram(area, diagram, theme),
    };
    return gistShape(theme, {
      name: title || home?.name,
      emblem: home && iconEmblem(theme, home),
      figure: plainFigure(home?.lines[0]?.text),
      visuals: [drawn, ...rowsVisual(context, rows)],
      body: openControl(context, title),
    });
  }
  function asList(page: Size): Card {
    const amounts = Object.values(diagram.stations).flatMap(({ name, note, icon, color, lines }) =>
      lines.map((line, at) => ({
        name: directed(name, line.icon),
        value: at === 0 && note ? `${line.text} · ${note}` : line.text,
        icon,
        color: line.color ?? color,
      })),
    );
    const layOut = (width: number): Block =>
      stacked([
        cardTop(theme, width, { title, page }),
        padded(stationList(amounts, width, theme), { bottom: edgeInset(page) }),
      ]);
    const body = path ? linkControl(context, path, locale.t('energy.energy')) : openControl(context, title);
    return blockCard(context, { layOut, body });
  }
  const forPage = (page: Size): Card | undefined =>
    page.height < height(page.width) * LEAST_SCALE || page.width < LEAST_WIDTH ? asList(page) : undefined;
  return { masonrySize: 3, leastWidth: LEAST_WIDTH, height, draw, forPage, forCell };
}
