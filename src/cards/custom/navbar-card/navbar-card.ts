import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, followedOptions, type Options, type Upstream } from '@/cards/core/declared-options';
import { listField, recordField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { Block } from '@/cards/core/row';
import { cellGrid, type Cell } from '@/cards/custom/shared/cells';
import { hasScript } from '@/cards/custom/shared/scripted';
import { linkControl } from '@/cards/kit/actions/link';
import { padded } from '@/cards/kit/layout/block';
import { blockCard } from '@/cards/kit/layout/block-card';
import { isLowPage } from '@/cards/kit/layout/page-room';
import { actionKind } from '@/cards/kit/tile/tile-controls';
import { actionControl } from '@/entities/actions';
import { omit } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

const routesField = listField(v.anyRecord);
const SIDE = 4;
const NARROWEST_ROUTE = 40;
const MOST_ACROSS = 7;

const ROUTE: Options = {
  followed: 'url icon image label hidden tap_action',
  style:
    'badge icon_color icon_selected image_selected selected selected_color hold_action double_tap_action',
};

const UPSTREAM: Upstream = {
  project: 'joseluis9595/lovelace-navbar-card',
  release: '1.8.0',
  options: {
    followed: 'template',
    nested: {
      routes: { ...ROUTE, nested: { popup: ROUTE, submenu: ROUTE } },
      mobile: {
        choices: { hidden: 'true false', show_labels: 'true false popup_only routes_only' },
        style: 'mode safe_area show_popup_label_backgrounds',
      },
    },
    style: 'desktop layout styles haptic',
    unsupported: 'media_player',
  },
};

/** It stays on every page, with the routes of a pop-up beside the others and none selected. */
export const navbarCard = adapt(UPSTREAM, (own, context: CardContext) => {
  const shelf = v.parse(recordField, context.dashboard['navbar-templates']);
  const template = v.parse(recordField, lookUp(shelf, v.parse(textField, own.template))) ?? {};
  const config = followedOptions(UPSTREAM.options, { ...template, ...own });
  const { hidden, show_labels } = v.parse(recordField, config.mobile) ?? {};
  if (hidden === true) return null;
  const routes = (v.parse(routesField, config.routes) ?? []).flatMap(unfolded);
  if (routes.length === 0) throw new LeftToServer();
  const cells = routes.map((route) => cellOf(context, route, Boolean(show_labels)));
  const across = Math.ceil(cells.length / Math.ceil(cells.length / MOST_ACROSS));
  const margin = isLowPage(context.page) ? 0 : SIDE;
  const layOut = (width: number): Block =>
    padded(cellGrid(context.theme, cells, Math.max(1, width - 2 * SIDE), across, NARROWEST_ROUTE), {
      left: SIDE,
      top: margin,
      bottom: margin,
    });
  return { ...blockCard(context, { masonrySize: 1, layOut }), role: 'bar' as const };
});

function unfolded(route: RawConfig): RawConfig[] {
  if (route.hidden === true) return [];
  const popup = route.popup ?? route.submenu;
  const plain = withPlainFace(route);
  if (typeof popup === 'string' || hasScript(omit(plain, ['popup', 'submenu']))) throw new LeftToServer();
  const opensPopup = (actionKind(route.tap_action) ?? (popup && 'open-popup')) === 'open-popup';
  return opensPopup ? (v.parse(routesField, popup) ?? []).flatMap(unfolded) : [plain];
}

/** A scripted icon, picture or label only decorates a route that another of them tells apart. */
function withPlainFace(route: RawConfig): RawConfig {
  const scripted = ['icon', 'image', 'label'].filter((key) => hasScript(route[key]));
  const plain: RawConfig = omit(route, scripted);
  return plain.icon || plain.label ? plain : route;
}

function cellOf(context: CardContext, route: RawConfig, showsLabel: boolean): Cell {
  const [label, url, icon] = [route.label, route.url, route.icon].map((value) => v.parse(textField, value));
  const name = label ?? url ?? context.locale.t('custom.button');
  const { entity, entity_id } = v.parse(recordField, route.tap_action) ?? {};
  return {
    icon: icon ?? 'image-outline',
    color: context.theme.primary,
    name: showsLabel || !icon ? label : undefined,
    control:
      url && !route.tap_action
        ? linkControl(context, url, name)
        : actionControl(context, route.tap_action, v.parse(textField, entity ?? entity_id), name),
  };
}
