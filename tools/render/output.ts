import type { Report } from '../phone';

/** Outside checks rely on these names. */
export function jsonOf(reports: Report[]): string {
  const views = reports.map((report) => ({
    path: pathOf(report),
    pages: report.pages,
    footer: report.footer,
    texts: report.texts,
    cards: report.cards.map(({ nodes: _nodes, ...card }) => card),
    taps: report.taps.map(({ tap: _tap, ...area }) => area),
  }));
  return JSON.stringify({ views });
}

export function summaryOf(reports: Report[]): string {
  return reports.map(viewSummary).join('\n\n');
}

function viewSummary(report: Report): string {
  const cards = report.cards
    .filter((card) => card.page === report.page)
    .map(
      ({ type, drawn, texts }) => `${type}${drawn === 'native' ? '' : ` (${drawn})`}: ${texts.join(' · ')}`,
    );
  const lines = cards.length > 0 ? [...cards, report.footer] : report.texts;
  return [`${pathOf(report) || 'widget'}, page ${report.page} of ${report.pages}`, ...lines].join('\n  ');
}

function pathOf({ view, views }: Report): string {
  return views.find(({ key }) => key === view)?.path ?? '';
}
