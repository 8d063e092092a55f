/** The frontend's cards that a widget shows as a placeholder, and why. */
export const CARDS_LEFT_TO_SERVER: Record<string, string> = {
  iframe: 'A widget cannot hold a web page.',
  'recovery-mode': 'The frontend shows it in place of a dashboard while the server is in recovery mode.',
  starting: 'The frontend shows it in place of a dashboard while the server starts.',
};
