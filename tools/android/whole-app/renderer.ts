type Props = Record<string, unknown>;

export interface NativeView {
  name: string;
  props: Props;
  children: NativeView[];
  /** React's own, by which it routes an event. */
  handle: object;
}

const INSETS = { top: 24, right: 0, bottom: 24, left: 0 };
const SIZE = { x: 0, y: 0, width: 360, height: 640 };

/** Fabric, as React sees it. It lays nothing out: a view that asks is told the size of a screen. */
export class Renderer {
  private readonly roots = new Map<number, NativeView[]>();
  private dispatch?: (handle: object, type: string, event: object) => void;

  readonly binding = {
    createNode: (_tag: number, name: string, _root: number, props: Props | null, handle: object) => {
      const view: NativeView = { name, props: props ?? {}, children: [], handle };
      void Promise.resolve().then(() => this.measure(view));
      return view;
    },
    cloneNodeWithNewChildren: (view: NativeView) => cloned(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: NativeView, props: Props) => cloned(view, props, []),
    cloneNodeWithNewProps: (view: NativeView, props: Props) => cloned(view, props, view.children),
    appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: NativeView[], child: NativeView) => set.push(child),
    completeRoot: (root: number, set: NativeView[]) => this.roots.set(root, set),
    registerEventHandler: (handler: Renderer['dispatch']) => (this.dispatch = handler),
    dispatchCommand: () => undefined,
    findShadowNodeByTag_DEPRECATED: () => null,
  };

  views(root: number): NativeView[] {
    return (this.roots.get(root) ?? []).flatMap(withDescendants);
  }

  send({ handle }: NativeView, type: string, event: object = {}): void {
    this.dispatch?.(handle, type, event);
  }

  private measure(view: NativeView): void {
    if (view.props.onLayout) this.send(view, 'topLayout', { layout: SIZE });
    if (view.name === 'RNCSafeAreaProvider')
      this.send(view, 'topInsetsChange', { insets: INSETS, frame: SIZE });
  }
}

export function withDescendants(view: NativeView): NativeView[] {
  return [view, ...view.children.flatMap(withDescendants)];
}

function cloned(view: NativeView, props: Props, children: NativeView[]): NativeView {
  return { ...view, props: { ...view.props, ...props }, children };
}
