export type { PhoneOptions, TapTarget } from './launcher';
export { createMetroPhone, type MetroApp, type MetroPhone } from './metro-phone';
export { createPhone, type AccountChoices, type Phone, type Report, type WidgetChoices } from './phone';
export type { CardReport, TapReport } from './report';
