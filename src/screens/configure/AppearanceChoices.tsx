import type { ReactElement } from 'react';
import { formatNumber } from '@/i18n/format';
import { mayLeaveView } from '@/storage/widget-configs';
import { CheckRow } from '../parts/CheckRow';
import { Choice } from '../parts/Choice';
import type { Option } from '../parts/OptionList';
import { Panel } from '../parts/Panel';
import { Section } from '../parts/Section';
import { Toggle } from '../parts/Toggle';
import { useLocale } from '../use-records';
import type { WidgetDraft } from './use-widget-draft';

const THEMES = ['system', 'light', 'dark'] as const;
const OPACITIES = [1, 0.85, 0.7, 0.5, 0.25, 0];
const SCALES = [0.5, 0.7, 0.8, 0.9, 1, 1.1, 1.25, 1.5, 2];

type Switched = 'serverTheme' | 'showTabs' | 'iconOnly';

export function AppearanceChoices({ draft }: { draft: WidgetDraft }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { config, chooseAppearance: choose } = draft;
  const { appearance } = config;
  const { hiddenSections } = appearance;
  const { hasHeader, hasBadges, sections = [] } = (config.content ? undefined : draft.parts.data) ?? {};
  const offersSections = sections.length > 1 || sections.some(({ key }) => hiddenSections.includes(key));
  const part = (name: 'showHeader' | 'showBadges'): ReactElement => (
    <CheckRow
      title={t(`app.appearance.${name}`)}
      value={appearance[name]}
      onChange={(value) => choose({ [name]: value })}
    />
  );
  const percentages = (values: number[]): Option<number>[] =>
    values.map((value) => ({ value, label: formatNumber(locale, value, { style: 'percent' }) }));
  const toggle = (name: Switched): ReactElement => (
    <Toggle
      label={t(`app.appearance.${name}`)}
      hint={t(`app.appearance.${name}Hint`)}
      value={appearance[name]}
      onChange={(value) => choose({ [name]: value })}
    />
  );
  return (
    <>
      <Section label={t('app.appearance.title')}>
        <Panel>
          <Choice
            label={t('app.appearance.theme')}
            options={THEMES.map((value) => ({ value, label: t(`app.appearance.themes.${value}`) }))}
            value={appearance.theme}
            onChange={(theme) => choose({ theme })}
          />
          <Choice
            label={t('app.appearance.scale')}
            options={percentages(SCALES)}
            value={appearance.scale}
            onChange={(scale) => choose({ scale })}
          />
          <Choice
            label={t('app.appearance.opacity')}
            options={percentages(OPACITIES)}
            value={appearance.backgroundOpacity}
            onChange={(backgroundOpacity) => choose({ backgroundOpacity })}
          />
          {config.content?.kind !== 'devices' && toggle('serverTheme')}
          {!config.content && mayLeaveView(config) && toggle('showTabs')}
        </Panel>
      </Section>
      {(hasHeader || hasBadges || offersSections) && (
        <Section label={t('app.appearance.sections')}>
          <Panel>
            {hasHeader && part('showHeader')}
            {hasBadges && part('showBadges')}
            {offersSections &&
              sections.map(({ key, title }) => {
                const others = hiddenSections.filter((each) => each !== key);
                return (
                  <CheckRow
                    key={key}
                    title={title}
                    value={!hiddenSections.includes(key)}
                    onChange={(isShown) => choose({ hiddenSections: isShown ? others : [...others, key] })}
                  />
                );
              })}
          </Panel>
        </Section>
      )}
      <Section label={t('app.appearance.taps')}>
        <Panel>{toggle('iconOnly')}</Panel>
      </Section>
    </>
  );
}
