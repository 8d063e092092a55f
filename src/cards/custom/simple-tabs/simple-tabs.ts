import { defineCard, type CardContext, type CardKind, type RawConfig } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { listField, rawField, recordField, textField } from '@/cards/core/fields';
import { compares } from '@/cards/custom/shared/comparison';
import { part, unfolded } from '@/cards/custom/shared/unfolded';
import { resolveAll } from '@/cards/kit/layout/container';
import { renderedText, renderedValue } from '@/cards/kit/templates/template';
import { isNumeric } from '@/entities/quantity';
import { formatNumber } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { currentUser } from '@/snapshot/resources/server';

const simpleTab = v.object({
  title: textField,
  badge: rawField,
  badge_templates: listField(v.string()),
  badge_display: textField,
  conditions: listField(v.anyRecord),
  card: recordField,
  cards: rawField,
});

function isTrue(template: unknown, context: CardContext): boolean {
  const result = renderedValue(context, template);
  if (typeof result === 'string') return !/^(false|off|0|)$/i.test(result.trim());
  return result === true || (typeof result === 'number' && result > 0);
}

/** The conditions of simple-tabs are its own, and not Home Assistant's. */
function holds({ entity, attribute, state, user, template }: RawConfig, context: CardContext): boolean {
  const { home } = context;
  if (template !== undefined) return isTrue(template, context);
  if (entity === undefined) {
    const current = home.read(currentUser);
    return !!current && [user].flat().some((each) => each === current.id || each === current.name);
  }
  const source = home.state(String(entity));
  const value = attribute ? lookUp(source?.attributes, String(attribute)) : source?.state;
  const [, operator, limit = ''] = /^([<>=]=?)(.+)$/.exec(String(state).trim()) ?? [];
  if (operator && isNumeric(limit)) return compares(value, operator, limit);
  return value !== undefined && String(value) === state;
}

/** A badge follows the title as a mark, or as the count of its templates that are true. */
function titleOf(tab: v.InferOutput<typeof simpleTab>, context: CardContext): string {
  const templates = tab.badge_templates?.length ? tab.badge_templates : [tab.badge];
  const count = templates.filter((each) => isTrue(each, context)).length;
  const marks = { count: `(${formatNumber(context.locale, count)})`, exclamation: '!' };
  const mark = count > 0 && (lookUp(marks, tab.badge_display) ?? '•');
  return [renderedText(context, tab.title), mark].filter(Boolean).join(' ');
}

export const simpleTabsCard: CardKind = adapt(
  {
    project: 'agoberg85/home-assistant-simple-tabs',
    release: '1.6.0',
    options: {
      nested: {
        tabs: {
          followed: 'title card cards conditions badge badge_templates badge_display',
          style: 'icon id',
        },
      },
      style: `default_tab auto_select remember_tab pre-load hide_inactive_tab_titles show_fade tabs_alignment
        alignment tab_position tabs_gap margin margin-bottom enable_swipe swipe_animation swipe_threshold
        tab_click_animation haptic_feedback button_background button_border_color button_text_color
        button_hover_color button_hover_border_color button_active_text_color button_active_background
        button_padding card_background card_padding card_border_radius bar_background bar_border bar_padding
        bar_border_radius background-color border-color text-color hover-color hover-border-color
        active-text-color active-background container_background container_padding container_rounding
        tab_buttons_background tab_buttons_border tab_buttons_padding tab_buttons_rounding`,
    },
  },
  defineCard(v.object({ tabs: listField(simpleTab) }), ({ tabs = [] }, context) =>
    unfolded(
      tabs.flatMap((tab) => {
        // All are judged, so that their templates are fetched together.
        const outcomes = (tab.conditions ?? []).map((condition) => holds(condition, context));
        if (outcomes.includes(false)) return [];
        return part(titleOf(tab, context), resolveAll(tab.card ? [tab.card] : tab.cards, context), context);
      }),
    ),
  ),
);
