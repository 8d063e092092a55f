import type { Page } from 'playwright-core';
import { inject } from 'vitest';
import type { Language } from '@/i18n/languages';
import type { Scene } from '@/scene/nodes';
import { launchChromium } from '../../tools/browser/chromium';
import { createPhone } from '../../tools/phone';
import { readCards } from '../frontend/cards';
import { openFrontend } from '../frontend/open';
import type { TestServer } from '../setup/home-assistant';
import { frontendFacts, widgetFacts, type CardFacts } from './facts';

const VIEWPORT_WIDTH = 400;
/** What the widget's frame takes from its width. */
const FRAME_WIDTH = 16;
/** Tall enough for any view to fit on one page. */
const WIDGET_HEIGHT = 60_000;

export interface Viewing {
  language?: Language;
  dark?: boolean;
  timeZone?: string;
  /** The shared one by default. */
  server?: TestServer;
}

/** For what the facts of a card leave out. */
export interface Sides {
  page: Page;
  scene(): Scene;
}

/** The cards of each section that has any. */
export interface Reading {
  frontend: CardFacts[][];
  widget: CardFacts[][];
}

/** Shows a dashboard's first view in the real frontend and in a widget whose sections are as wide. */
export async function onBothSides<T>(
  dashboard: string,
  { language = 'en', dark = false, timeZone = 'UTC', server = inject('homeAssistant') }: Viewing,
  use: (read: () => Promise<Reading>, sides: Sides) => Promise<T>,
): Promise<T> {
  const { url, userToken: token } = server;
  const phone = await createPhone({
    settings: { languages: [language], hour12: language === 'en', dark, timeZone },
  });
  const browser = await launchChromium();
  try {
    const page = await openFrontend(browser, {
      url,
      token,
      dashboard,
      view: 0,
      width: VIEWPORT_WIDTH,
      language,
      dark,
      timeZone,
    });
    const sectionWidth = (await readCards(page))[0]?.sectionWidth ?? 0;
    await phone.addAccount({ url, token });
    const size = { width: sectionWidth + FRAME_WIDTH, height: WIDGET_HEIGHT };
    const widgetId = await phone.addWidget({ ...size, dashboardPath: dashboard });

    const read = async (): Promise<Reading> => {
      await phone.refresh(widgetId);
      const cards = await readCards(page);
      const { scene, pages } = phone.report(widgetId);
      if (pages > 1) throw new Error(`${dashboard} is too long to be compared on one page.`);
      const sections = [...new Set(cards.map((card) => card.section))];
      return {
        frontend: sections.map((section) => frontendFacts(cards.filter((card) => card.section === section))),
        widget: widgetFacts(scene),
      };
    };
    return await use(read, { page, scene: () => phone.report(widgetId).scene });
  } finally {
    await browser.close();
    phone.close();
  }
}
