import { Environment, Interpreter, parse, tokenize } from '@huggingface/jinja';
import { clamp } from '@/demo/time/curves';
import { operateOnTimes } from './dates';
import { methods, percentFormat } from './formats';
import { fromLibrary, toLibrary, type LibraryValue } from './library-values';
import { isTruthy, str, type Callable } from './python';
import { TEST_FILTER, tokensOf } from './syntax';

/** The library's syntax nodes, whose classes it does not export, and two of our own: Print and Known. */
interface Node {
  type: string;
  value?: unknown;
  body?: Node[];
  alternate?: Node[];
  defaultBlock?: Node[];
  operand?: Node;
  filter?: Node;
  callee?: Node;
  args?: Node[];
  object?: Node;
  property?: Node;
  computed?: boolean;
  operator?: { value: string };
  test?: Node;
  negate?: boolean;
  left?: Node;
  right?: Node;
}

export interface Dialect {
  /** Each serves as a function and as a filter. */
  functions: Record<string, Callable>;
  statesAt(path: string[]): unknown;
}

/** The home shares its thread with the app, so a template that runs away has to be stopped. */
const MAX_STEPS = 100_000;
const MAX_REPEATS = 1000;

const ORDERINGS = ['<', '<=', '>', '>='];

const CONTROL = [
  'Program',
  'If',
  'For',
  'Set',
  'Macro',
  'CallStatement',
  'FilterStatement',
  'Comment',
  'Break',
  'Continue',
];

/** Marks what is printed, since the library writes values as JavaScript does, and the server as Python. */
function printing(node: Node): Node {
  if (!CONTROL.includes(node.type)) return { type: 'Print', operand: node };
  for (const block of ['body', 'alternate', 'defaultBlock'] as const)
    node[block] &&= node[block].map(printing);
  return node;
}

const known = (value: LibraryValue): Node => ({ type: 'Known', value });

/** The library has no way to add a filter, other than to step in where it evaluates one. */
class HomeInterpreter extends Interpreter {
  private steps = 0;

  constructor(
    environment: Environment,
    private readonly dialect: Dialect,
  ) {
    super(environment);
  }

  override evaluate(node: Node | undefined, scope: Environment): LibraryValue {
    if (++this.steps > MAX_STEPS) throw new RangeError('The template takes too long');
    return (node && this.evaluateOwn(node, scope)) ?? super.evaluate(node, scope);
  }

  private evaluateOwn(node: Node, scope: Environment): LibraryValue | undefined {
    switch (node.type) {
      case 'Known':
        return node.value as LibraryValue;
      case 'Print':
        return toLibrary(str(fromLibrary(this.evaluate(node.operand, scope))));
      case 'CallExpression':
        return this.callOwn(node.callee, node.args, scope) ?? this.callMethod(node, scope);
      case 'TestExpression': {
        const result = this.callOwn(node.test, [node.operand], scope);
        return result && toLibrary(isTruthy(fromLibrary(result)) !== node.negate);
      }
      case 'ObjectLiteral': {
        // The library allows only strings as keys.
        const pairs = [...(node.value as Map<Node, Node>)].map(
          ([key, value]) => [this.asText(key, scope), value] as const,
        );
        return super.evaluate({ ...node, value: new Map(pairs) } as Node, scope);
      }
      case 'TupleLiteral':
        // The library can unpack only lists.
        return super.evaluate({ ...node, type: 'ArrayLiteral' }, scope);
      case 'FilterExpression':
        return this.callOwn(
          node.filter?.callee ?? node.filter,
          [node.operand, ...(node.filter?.args ?? [])],
          scope,
        );
      case 'BinaryExpression':
        return this.operate(node, scope);
      default: {
        const path = this.pathInStates(node, scope);
        return path ? toLibrary(this.dialect.statesAt(path)) : this.lookUpByKey(node, scope);
      }
    }
  }

  private callOwn(
    name: Node | undefined,
    args: (Node | undefined)[] = [],
    scope: Environment,
    functions: Dialect['functions'] = this.dialect.functions,
  ): LibraryValue | undefined {
    if (name?.type !== 'Identifier' || !Object.hasOwn(functions, str(name.value))) return undefined;
    const callee = known(toLibrary(functions[str(name.value)]));
    return super.evaluate({ type: 'CallExpression', callee, args } as Node, scope);
  }

  private callMethod({ callee, args = [] }: Node, scope: Environment): LibraryValue | undefined {
    if (callee?.type !== 'MemberExpression' || callee.computed) return undefined;
    return this.callOwn(callee.property, [callee.object, ...args], scope, methods);
  }

  private asText(node: Node | undefined, scope: Environment): Node {
    return known(toLibrary(str(fromLibrary(this.evaluate(node, scope)))));
  }

  private lookUpByKey(node: Node, scope: Environment): LibraryValue | undefined {
    if (node.type !== 'MemberExpression' || !node.computed) return undefined;
    const object = this.evaluate(node.object, scope);
    const property = object.type === 'ObjectValue' ? this.asText(node.property, scope) : node.property;
    return super.evaluate({ ...node, object: known(object), property } as Node, scope);
  }

  private operate(node: Node, scope: Environment): LibraryValue | undefined {
    const operator = node.operator?.value ?? '';
    if (operator === 'and' || operator === 'or') return undefined;
    if (ORDERINGS.includes(operator) && ORDERINGS.includes(node.left?.operator?.value ?? '')) {
      // `a < b < c` means `a < b and b < c`.
      const first = this.evaluate(node.left, scope);
      return first.value ? this.evaluate({ ...node, left: node.left?.right }, scope) : first;
    }
    const [left, right] = [this.evaluate(node.left, scope), this.evaluate(node.right, scope)];
    if (operator === '~') return toLibrary(str(fromLibrary(left)) + str(fromLibrary(right)));
    if (operator === '%' && left.type === 'StringValue')
      return toLibrary(percentFormat(str(left.value), [fromLibrary(right)].flat()));
    if (operator === '*' && left.type === 'StringValue')
      return toLibrary(str(left.value).repeat(clamp(Number(right.value), 0, MAX_REPEATS)));
    const isOfSequences = left.type === right.type && ['StringValue', 'ArrayValue'].includes(left.type);
    if (operator.endsWith('in') || (isOfSequences && ORDERINGS.includes(operator))) {
      const test = [operator === 'not in', operator.replace('not ', ''), fromLibrary(right)];
      return toLibrary(this.dialect.functions[TEST_FILTER]?.([fromLibrary(left), ...test], {}));
    }
    const ofTimes = operateOnTimes(operator, fromLibrary(left), fromLibrary(right));
    if (ofTimes !== undefined) return toLibrary(ofTimes);
    return super.evaluate({ ...node, left: known(left), right: known(right) } as Node, scope);
  }

  /** The domain and object id in `states.light.kitchen` or `states['light.kitchen']`, as far as they are given. */
  private pathInStates(node: Node | undefined, scope: Environment): string[] | undefined {
    if (node?.type === 'Identifier') return node.value === 'states' ? [] : undefined;
    const before = node?.type === 'MemberExpression' ? this.pathInStates(node.object, scope) : undefined;
    if (!node || !before || before.length > 1) return undefined;
    const key = node.computed ? this.evaluate(node.property, scope).value : node.property?.value;
    return [...before, ...str(key).split('.')];
  }
}

function environmentOf(variables: Record<string, unknown>): Environment {
  const environment = new Environment();
  for (const [name, value] of Object.entries(variables)) environment.setVariable(name, toLibrary(value));
  return environment;
}

const CONSTANTS = { True: true, False: false, None: null };

export function runJinja(source: string, variables: Record<string, unknown>, dialect: Dialect): string {
  const environment = environmentOf({
    pi: Math.PI,
    ...variables,
    ...CONSTANTS,
    true: true,
    false: false,
    none: null,
  });
  return str(
    new HomeInterpreter(environment, dialect).evaluate(printing(parse(tokensOf(source))), environment).value,
  );
}

const hasGap = (value: unknown): boolean =>
  value === undefined || (typeof value === 'object' && Object.values(value ?? {}).some(hasGap));

/** The server sends a result that reads as a Python number, constant, list or dict as that, and not as text. */
export function asLiteral(text: string): unknown {
  if (/^-?(0|[1-9]\d*)(\.\d+)?$/.test(text)) return Number(text);
  if (!/^([[{]|(True|False|None)$)/.test(text)) return text;
  try {
    const [literal, ...rest] = parse(tokenize(`{{ ${text} }}`)).body;
    const environment = environmentOf(CONSTANTS);
    const value = fromLibrary(new Interpreter(environment).evaluate(literal, environment));
    return rest.length > 0 || hasGap(value) ? text : value;
  } catch {
    return text;
  }
}
