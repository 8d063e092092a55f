// Any app or web page can send a link, and so choose each of its parameters.
export const FORGED: (string | string[])[] = [
  'https://stranger.example/',
  '//stranger.example',
  '@stranger.example',
  '../../api/services/lock/unlock',
  'light.a&external_auth=1',
  'javascript:alert(1)',
  '__proto__',
  // The router makes a list of a parameter that is given twice.
  ['sensor.level', '//stranger.example'],
];
