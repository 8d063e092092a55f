import type { Card, CardContext } from '@/cards/core/card';
import { textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { pictureFace } from '@/cards/kit/pictures/picture-face';
import { captionFooter, pictureLayout } from '@/cards/kit/pictures/picture-layout';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { entityName } from '@/entities/name';
import { domainOf, isEntityId } from '@/home-assistant/entity';

interface Still {
  /** The first that is a camera's id is shown. */
  cameras: (string | undefined)[];
  title?: string;
  aspectRatio?: string;
  /** The camera's dialog is not this card's player, so without an action a tap opens the view. */
  tap?: { action: unknown; entityId?: string };
}

/** A card that plays video shows its camera's still. One that names only a stream is left to the server. */
export function stillCard(context: CardContext, { cameras, title, aspectRatio, tap }: Still): Card {
  const entityId = cameras.find((id) => isEntityId(id) && domainOf(id) === 'camera');
  if (!entityId) throw new LeftToServer();
  const entity = context.home.state(entityId);
  if (!entity) return missingEntityCard(context, entityId);
  const face = pictureFace(context, { camera_image: entityId, aspect_ratio: aspectRatio });
  const name = title ?? entityName(context, entity);
  const control = spokenControl(context, tap?.action, { entityId: tap?.entityId, name });
  return pictureLayout(context.theme, face, control, captionFooter(title, undefined));
}

export const stream = { entity: textField, url: textField };
