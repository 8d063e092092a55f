import widget from './widget.json';

export const german = { widget };
