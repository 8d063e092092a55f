import type { CardContext } from '@/cards/core/card';
import { formatDate, formatTime } from '@/i18n/format';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, inset, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { mirrored } from '@/scene/transform';
import { iconLabel } from '../text/icon-label';
import { dayOf } from '../weather/outlook';
import { parseAspectRatio } from './aspect-ratio';
import { chooseImage, type ImageConfig } from './image-config';
import {
  pathOnServer,
  pictureArea,
  pictureNode,
  readPicture,
  veil,
  type PictureFit,
  type PictureReading,
} from './picture';

/** A card's picture, or what stands in its place. */
export interface PictureFace {
  /** False if the widget will never show it. */
  canShow: boolean;
  /** Width over height: the config's, else the picture's own once it is known. */
  ratio(width: number): number;
  /** That of the room which its card asks for. On pages it does not wait for the picture. */
  slotRatio(width: number): number;
  /** The width at which the picture is fetched: the first that the card was measured or drawn at. */
  fetchWidth(width: number): number;
  draw(area: Rect, options?: FaceOptions): SceneNode[];
}

interface FaceOptions {
  /** The height at the foot that something else covers. */
  covered?: number;
  /** A missing picture leaves a bare ground, since other things lie on it. */
  isBare?: boolean;
  /** The widget's mark lies on it and tells the time, so only an old picture tells its own, at the other end. */
  hasMark?: boolean;
}

const DEFAULT_RATIO = 16 / 9;
const STAMP_HEIGHT = 20;

export function pictureFace(
  context: CardContext,
  config: ImageConfig,
  usualRatio: number = DEFAULT_RATIO,
): PictureFace {
  const { source, others, isDull } = chooseImage(context, config);
  // A tall picture makes its card be drawn at another width, where no picture would have been fetched.
  let firstWidth: number | undefined;
  const fetchWidth = (width: number): number => (firstWidth ??= width);
  const read = (width: number): PictureReading =>
    source
      ? readPicture(context, source, fetchWidth(width))
      : { isCamera: false, isStale: false, problem: 'failed' };
  const setRatio = parseAspectRatio(config.aspect_ratio);
  const hasUsualSlot = context.isPaged === true && setRatio === undefined;
  function ratio(width: number): number {
    const { picture } = read(width);
    return setRatio ?? (picture ? picture.width / picture.height : usualRatio);
  }
  /** A picture that the frontend shows whole is not cropped to a slot of another shape. */
  function fitIn(area: Rect): PictureFit | undefined {
    const isUsual = (each: number): boolean => Math.abs(each / usualRatio - 1) < 0.05;
    const isMisfit = hasUsualSlot && isUsual(area.width / area.height) && !isUsual(ratio(area.width));
    return isMisfit ? 'contain' : config.fit_mode;
  }
  return {
    canShow: !!source && pathOnServer(context, source) !== undefined,
    fetchWidth,
    ratio,
    slotRatio(width) {
      fetchWidth(width);
      return hasUsualSlot ? usualRatio : ratio(width);
    },
    draw(area, { covered = 0, isBare, hasMark } = {}) {
      others.forEach((other) => readPicture(context, other, fetchWidth(area.width)));
      const reading = read(area.width);
      const { picture, isCamera, isStale } = reading;
      if (!picture) {
        const open = { ...area, height: area.height - covered };
        return [
          box(area, { fill: context.theme.control }),
          ...(isBare ? [] : absence(context, open, reading)),
        ];
      }
      // The time stays on a picture that is lower than the card, and keeps the card's whole width.
      const stampRoom = { ...area, y: pictureArea(picture, area, fitIn(area)).y };
      const stamp = isCamera ? timeStamp(context, stampRoom, picture.fetchedAt, isStale) : [];
      return [
        pictureNode(picture, area, { fit: fitIn(area) }),
        ...(isDull || isStale ? [veil(area)] : []),
        ...(hasMark ? mirrored(isStale ? stamp : [], area.width) : stamp),
      ];
    },
  };
}

function absence(
  { locale, theme }: CardContext,
  area: Rect,
  { isCamera, problem }: PictureReading,
): SceneNode[] {
  if (area.height < 28) return [];
  const name = `${isCamera ? 'video' : 'image'}${problem ? '-off' : ''}-outline`;
  if (!problem || area.height < 64 || area.width < 140) return [icon(area, name, theme.secondaryText, 28)];
  const block = centred(area, area.width - 16, 52);
  const style = { size: 12, color: theme.secondaryText, align: 'center' } as const;
  return [
    icon({ ...block, height: 32 }, name, theme.secondaryText, 28),
    text({ ...block, y: block.y + 34, height: 18 }, locale.t(`picture.${problem}`), style),
  ];
}

/** A widget shows a still, so a camera's picture always says when it was taken. */
function timeStamp({ locale, now }: CardContext, area: Rect, time: number, isStale: boolean): SceneNode[] {
  const day =
    dayOf(locale, time) === dayOf(locale, now)
      ? ''
      : formatDate(locale, time, { day: 'numeric', month: 'short' });
  const face = iconLabel({
    icon: isStale ? 'clock-alert-outline' : undefined,
    iconSize: 14,
    gap: 4,
    label: `${day} ${formatTime(locale, time)}`.trim(),
    style: { size: 11, weight: 500, color: isStale ? '#000000' : '#ffffff' },
  });
  const width = Math.min(area.width - 12, face.width + 14);
  const ground = rect(area.x + area.width - 6 - width, area.y + 6, width, STAMP_HEIGHT);
  return [
    box(ground, { fill: isStale ? '#ffc14d' : '#000000a0', radius: STAMP_HEIGHT / 2 }),
    ...face.draw(inset(ground, 7, 0)),
  ];
}
