import { tapAreaAt, tapAreasOf, type TapArea } from '@/platform/tree-html';
import type { PlacedWidget, WidgetTree } from '@/platform/widget-types';
import { SETTLE_MS } from '@/widget/taps/reaction-times';
import { areaIdsOf, taskClick, type Click } from '@/widget/tree/tap-views';
import { throughBundle } from './click-data';
import type { Drawing } from './device';
import { labelled, textsOfTree } from './read-tree';
import { keptView } from './stable-views';
import { System } from './system';

export type { PhoneOptions } from './system';

/** A point in dp, or the accessibility label of exactly one tap area. */
export type TapTarget = { x: number; y: number } | string | RegExp;

/** The home screen: placing, touching and reading widgets. */
export class Launcher<App> extends System<App> {
  /** The links that taps have opened. */
  readonly openedUris: string[] = [];
  /** Widgets whose owner is just back from setting them up, and so looks before any tap. */
  protected readonly unseen = new Set<number>();
  private lastWidgetId = 0;

  /** Puts a widget on the screen without telling the app, as if it had been there all along. */
  restoreWidget(choice: Partial<PlacedWidget> = {}): number {
    const { widgetId = this.lastWidgetId + 1, surface = 'home' } = choice;
    const { width = surface === 'cover' ? 352 : 380, height = surface === 'cover' ? 339 : 500 } = choice;
    this.lastWidgetId = Math.max(this.lastWidgetId, widgetId);
    this.widgets.set(widgetId, { widgetId, surface, width, height });
    return widgetId;
  }

  /** Adds a widget that is not configured yet, and resolves with its id. */
  async placeWidget(choice?: Partial<PlacedWidget>): Promise<number> {
    const widgetId = this.restoreWidget(choice);
    await this.runTask(this.widget(widgetId), 'WIDGET_ADDED');
    return widgetId;
  }

  resize(widgetId: number, width: number, height: number): Promise<void> {
    this.widgets.set(widgetId, { ...this.widget(widgetId), width, height });
    return this.runTask(this.widget(widgetId), 'WIDGET_RESIZED');
  }

  deleteWidget(widgetId: number): Promise<void> {
    const widget = this.widget(widgetId);
    this.widgets.delete(widgetId);
    return this.runTask({ ...widget, width: 0, height: 0 }, 'WIDGET_DELETED');
  }

  /**
   * A label is read first, as in `look`, and pressed where no other area covers it. A finger at a point
   * comes down at once, whatever lies there by now. A point with no tap area does nothing.
   */
  async tap(
    widgetId: number,
    target: TapTarget,
    { heldBackMs = 0 }: { heldBackMs?: number } = {},
  ): Promise<void> {
    await this.click(widgetId, this.aim(widgetId, target), heldBackMs);
  }

  /** Puts a finger down, and returns the way to lift it. It clicks only if every picture since has kept its view. */
  press(widgetId: number, target: TapTarget): () => Promise<void> {
    let view = this.aim(widgetId, target);
    const first = this.drawingsOf(widgetId).length - 1;
    return () => {
      const [shown = [], ...later] = this.drawingsOf(widgetId)
        .slice(first)
        .map(({ light }) => tapAreasOf(light));
      later.forEach((areas, at) => (view &&= keptView(view, later[at - 1] ?? shown, areas)));
      return this.click(widgetId, view);
    };
  }

  /** If the controls have just moved, lets the time pass that a person needs to see where they are now. */
  look(widgetId: number): void {
    this.unseen.delete(widgetId);
    const layoutOf = ({ light }: Drawing): string => areaIdsOf(light).join(' ');
    const drawings = this.drawingsOf(widgetId);
    const layout = layoutOf(this.lastDrawing(widgetId));
    const other = drawings.findLastIndex((each) => layoutOf(each) !== layout);
    const age = this.clock.now() - (drawings[other + 1]?.at ?? 0);
    if (age >= 0 && age < SETTLE_MS) this.clock.advance(SETTLE_MS - age);
  }

  private aim(widgetId: number, target: TapTarget): TapArea | undefined {
    const isLabel = typeof target === 'string' || target instanceof RegExp;
    if (isLabel || this.unseen.has(widgetId)) this.look(widgetId);
    const tree = this.lastDrawing(widgetId).light;
    return isLabel ? labelled(tree, target) : tapAreaAt(tree, target.x, target.y);
  }

  private async click(widgetId: number, area: Click | undefined, heldBackMs: number = 0): Promise<void> {
    if (!area) return;
    const { clickAction, clickActionData } = area;
    if (clickAction === 'OPEN_URI') return void this.openedUris.push(String(clickActionData.uri));
    const click = {
      clickAction,
      clickActionData: JSON.stringify(throughBundle(clickActionData)),
      tappedAt: this.clock.now(),
    };
    this.service.start(true);
    if (heldBackMs > 0) this.clock.advance(heldBackMs);
    await this.runTask(this.widget(widgetId), 'WIDGET_CLICK', click);
  }

  /** Sends what the refresh control sends, also to a widget that has no room for one. */
  refresh(widgetId: number): Promise<void> {
    return this.click(widgetId, taskClick({ kind: 'refresh' }));
  }

  widget(widgetId: number): PlacedWidget {
    const widget = this.widgets.get(widgetId);
    if (!widget) throw new Error(`There is no widget ${widgetId} on the phone.`);
    return widget;
  }

  /** Every tree that the widget has shown, the oldest first, light or dark as the system is now. */
  pictures(widgetId: number): WidgetTree[] {
    return this.drawingsOf(widgetId).map((drawing) => this.shown(drawing));
  }

  picture(widgetId: number): WidgetTree {
    return this.shown(this.lastDrawing(widgetId));
  }

  /** The lines of text on the screen, shortened as they are there. */
  texts(widgetId: number): string[] {
    return textsOfTree(this.picture(widgetId));
  }

  tapAreas(widgetId: number): TapArea[] {
    return tapAreasOf(this.lastDrawing(widgetId).light);
  }

  private shown({ light, dark }: Drawing): WidgetTree {
    return (this.settings.dark && dark) || light;
  }

  private drawingsOf(widgetId: number): Drawing[] {
    this.throwFaults();
    return this.drawings.filter((drawing) => drawing.widgetId === widgetId);
  }

  private lastDrawing(widgetId: number): Drawing {
    const drawing = this.drawingsOf(widgetId).at(-1);
    if (!drawing) throw new Error([`Widget ${widgetId} has not been drawn.`, ...this.log].join('\n'));
    return drawing;
  }
}
