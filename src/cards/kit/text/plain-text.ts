/** Jinja and JavaScript templates are never shown as text. */
export function isPlainText(value: unknown): value is string {
  return typeof value === 'string' && value.trim() !== '' && !/\{\{|\{%|\[\[|\$\{/.test(value);
}
