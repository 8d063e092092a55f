import { cardsContent, type Content } from '@/storage/content';
import type { Phone } from '../phone/phone';
import { markedCards } from '../phone/report';
import { UsageError } from './usage-error';

/** The cards at these places, from 1, in the report of a widget that shows a view. Undefined if it shows none. */
export function cardsAt(phone: Phone, widgetId: number, places: number[]): Content | undefined {
  const { canvasFor, composeWidget, environmentOf, rememberChoice, storedHome, tracedLayout, widgetConfigs } =
    phone.app;
  const config = widgetConfigs.get(widgetId);
  if (!config?.lastUpdated) return undefined;
  const size = phone.widget(widgetId);
  const env = environmentOf(storedHome(config.accountId));
  const traced = tracedLayout(config, canvasFor(size, config.appearance.scale), env);
  if (!traced) return undefined;
  const { layout, sourceOf } = traced;
  const scenes = layout.pages.map(
    (_, at) => composeWidget(config, size, { mode: 'light', home: env.home, page: at + 1, layout }).scene,
  );
  const marks = markedCards(scenes).map(({ mark }) => mark);
  const cards = places.map((place) => {
    const mark = marks[place - 1];
    if (!mark) throw new UsageError(`--cards names card ${place}, but the view shows ${marks.length}.`);
    const source = sourceOf(mark);
    if (!source)
      throw new UsageError(
        `--cards names ${place}, which is a ${mark.type} that the view adds and no card of its config.`,
      );
    return rememberChoice(source, layout.dashboard, env);
  });
  return cardsContent(cards);
}
