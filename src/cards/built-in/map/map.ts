import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { flagField, numberField, textField } from '@/cards/core/fields';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { parseAspectRatio } from '@/cards/kit/pictures/aspect-ratio';
import { titledLayout } from '@/cards/kit/pictures/titled-layout';
import { caveat } from '@/cards/kit/series/empty-text';
import * as v from '@/libraries/valibot';
import type { Rect, SceneNode } from '@/scene/nodes';
import { text } from '@/scene/text';
import { darkTheme, isDark, lightTheme } from '@/scene/theme';
import { serverConfig } from '@/snapshot/resources/server';
import { mapBackground } from './background';
import { markers } from './markers';
import { overlays } from './overlays';
import { fitViewport, type Place } from './projection';
import { placeAt, readSubjects, subjectFields, type Subject } from './subjects';

const schema = v.object({
  ...subjectFields,
  title: textField,
  aspect_ratio: textField,
  default_zoom: numberField,
  fit_zones: flagField,
  scale_ruler: flagField,
  theme_mode: textField,
  dark_mode: flagField,
});

type MapConfig = v.InferOutput<typeof schema>;

const DEFAULT_ZOOM = 14;
/** Room for a marker and its name. */
const MARGIN = 38;

export const mapCard: CardKind = defineCard(schema, (config, outer) => {
  const { t } = outer.locale;
  if (!config.show_all && !config.entities?.length && !config.geo_location_sources)
    throw new Error(t('picture.map.noEntities'));
  const context = inMapTheme(outer, config);
  const subjects = readSubjects(context, config);
  const [first, ...others] = placesToFit(context, subjects, config);

  function draw(area: Rect): SceneNode[] {
    const { theme } = context;
    if (!first)
      return [
        text(area, t('picture.map.nobody'), { size: 13, color: outer.theme.secondaryText, align: 'center' }),
      ];
    const viewport = fitViewport([first, ...others], area, config.default_zoom ?? DEFAULT_ZOOM, MARGIN);
    const { below, above } = mapBackground(context, area, viewport, config.scale_ruler ?? false);
    return [
      ...below,
      overlays(subjects, viewport, area, theme),
      ...markers(context, subjects, viewport, area),
      ...above,
      ...caveat(
        context,
        subjects.flatMap(({ past }) => past ?? []),
        area,
      ),
    ];
  }

  const ratio = parseAspectRatio(config.aspect_ratio);
  const control = spokenControl(outer, undefined, { name: config.title ?? t('picture.map.title') });
  return {
    grid: { columns: 'full', rows: 4, min_columns: 6, min_rows: 2 },
    masonrySize: ratio ? 1 + Math.floor(4 / ratio) : 7,
    ...titledLayout(outer.theme, { title: config.title, control, ratio: () => ratio ?? 1, draw }),
  };
});

function inMapTheme(
  context: CardContext,
  { theme_mode: mode, dark_mode: isAlwaysDark }: MapConfig,
): CardContext {
  const dark = isAlwaysDark || mode === 'dark';
  if (!dark && mode !== 'light') return context;
  return dark === isDark(context.theme) ? context : { ...context, theme: dark ? darkTheme : lightTheme };
}

/** A widget cannot be panned, so trails are kept in view too, and zones if there is nothing else. */
function placesToFit({ home }: CardContext, subjects: Subject[], config: MapConfig): Place[] {
  const focused = subjects.filter((subject) => subject.isFocus);
  const zones = focused.filter((subject) => subject.isZone).map((zone) => zone.place);
  const moving = focused.flatMap(({ isZone, place, trail }) =>
    isZone ? [] : [{ ...place, radius: 0 }, ...trail],
  );
  const places = config.fit_zones || moving.length === 0 ? [...moving, ...zones] : moving;
  if (places.length > 0 || subjects.length === 0) return places;
  const server = home.read(serverConfig);
  return [placeAt(server?.latitude, server?.longitude) ?? []].flat();
}
