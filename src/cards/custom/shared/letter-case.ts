const capital = (letter: string): string => letter.toUpperCase();

/** A text in the case that a row's option names, or else as it is. */
export function inCase(text: string, name: unknown): string {
  switch (name) {
    case 'upper':
      return capital(text);
    case 'lower':
      return text.toLowerCase();
    case 'first':
    case 'capitalize':
      return text.replace(/^./, capital);
    case 'title':
      return text.replace(/(^|\s)\S/g, capital);
    default:
      return text;
  }
}
