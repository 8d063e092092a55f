/** `custom:hui-markdown-card` is the built-in `markdown` under the name of its element. */
export function builtInType(type: string, of: 'card' | 'badge'): string {
  const [, name, kind] = /^custom:hui-([a-z-]+)-(card|badge)$/.exec(type) ?? [];
  return name && kind === of ? name : type;
}
