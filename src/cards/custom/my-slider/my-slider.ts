import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { hasScript } from '@/cards/custom/shared/scripted';
import { isCover, sliderTile } from '@/cards/custom/shared/slider-tile';
import * as v from '@/libraries/valibot';

const MY_CARDS = { project: 'AnthonMS/my-cards', release: '2.3.1' };
const MY_MODES = 'brightness temperature hue saturation position tilt volume';

const MY_SLIDER: Upstream = {
  ...MY_CARDS,
  options: {
    followed: 'entity min max step label inverse flipped',
    choices: { mode: MY_MODES, colorMode: MY_MODES, coverMode: MY_MODES },
    style: `vertical showMin sliderMin showValue markers colorFromEntity colorTrack sliderId styles intermediate
      intermediateInterval disableScroll allowTapping allowSliding marginOfError slideDistance minThreshold
      maxThreshold`,
    unsupported: 'attribute presetMode',
  },
};

/** A bare slider. Its `brightness` is in percent, as a slider's is by default. */
export const mySliderCard = adapt(MY_SLIDER, (config, context: CardContext) => {
  const isReversed = (config.inverse || config.flipped) && !isCover(config.entity);
  if (isReversed || hasScript(config)) throw new LeftToServer();
  const mode = v.parse(textField, config.mode ?? config.colorMode ?? config.coverMode);
  return sliderTile(config.entity, context, {
    name: v.parse(textField, config.label),
    attribute: mode === 'temperature' ? 'color_temp' : mode === 'brightness' ? undefined : mode,
    limits: config,
  });
});

const EARLIER_MY_SLIDER: Upstream = {
  ...MY_CARDS,
  options: {
    followed: 'entity function minSet maxSet step',
    style: `minBar maxBar intermediate disabled_scroll toggle_scroll lockTrack width height containerHeight
      radius rotate top bottom left right border mainSliderColor mainSliderColorOff secondarySliderColor
      secondarySliderColorOff thumbColor thumbColorOff thumbWidth thumbHeight thumpTop thumbHorizontalPadding
      thumbVerticalPadding thumbBorderLeft thumbBorderRight thumbBorderTop thumbBorderBotton`,
  },
};

export const earlierMySliderCard = adapt(EARLIER_MY_SLIDER, (config, context: CardContext) =>
  sliderTile(config.entity, context, {
    attribute: config.function === 'Warmth' ? 'color_temp' : undefined,
    limits: { min: config.minSet || undefined, max: config.maxSet || undefined, step: config.step },
  }),
);
