export interface ReactApi {
  /** By its JVM name, such as `com/facebook/react/ReactHost`. */
  hasClass(name: string): boolean;
  /** A method of this arity, or a field if there is none. Inherited members count. */
  member(type: string, name: string, arity?: number): { type: string | undefined } | undefined;
}

const TYPE = /\[*(?:L[^;]+;|[A-Z])/g;

/** Reads `ReactAndroid.api`, the list of React Native's public signatures. */
export function parseReactApi(text: string): ReactApi {
  const classes = new Map<string, { parents: string[]; members: Map<string, string | undefined> }>();
  for (const [, name = '', parents = '', body = ''] of text.matchAll(
    /class (\S+)(?: : (.*))? \{\n([^}]*)\}/g,
  )) {
    const members = new Map<string, string | undefined>();
    // Java cannot call what Kotlin marks as synthetic.
    for (const [, member, parameters, type = ''] of body.matchAll(
      /(?<!synthetic) (?:fun|field) (\S+) (?:\((.*)\))?(\S+)/g,
    )) {
      const arity = parameters === undefined ? undefined : (parameters.match(TYPE)?.length ?? 0);
      members.set(`${member}/${arity}`, /^L(.*);$/.exec(type)?.[1]);
    }
    classes.set(name, { parents: parents.split(', '), members });
  }

  const member: ReactApi['member'] = (type, name, arity) => {
    const { parents = [], members } = classes.get(type) ?? {};
    const key = `${name}/${arity}`;
    if (members?.has(key)) return { type: members.get(key) };
    return name === '<init>' ? undefined : parents.map((parent) => member(parent, name, arity)).find(Boolean);
  };
  return { hasClass: (name) => classes.has(name), member };
}
