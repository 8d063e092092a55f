import * as v from '@/libraries/valibot';
import type { CardKind } from '../card';
import { textField } from '../fields';
import { chipRows } from '../mushroom/chips-card';
import { resolveBadges } from './registry';

/** badge-horizontal-container-card, which puts a view's kinds of badge among the cards. */
export const badgeContainerCard: CardKind = ({ badges, badges_align }, context) =>
  chipRows(
    context,
    resolveBadges(badges, context),
    badges_align === 'right' ? 'end' : v.parse(textField, badges_align),
  );
