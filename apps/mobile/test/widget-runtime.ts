import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { transformFileSync } from '@babel/core';

type WidgetNode = { type: string; props: Record<string, unknown> & { children?: unknown } };

const draw = (type: string, props: WidgetNode['props']): WidgetNode => ({ type, props });

/** The text that the app's own Babel settings make of a file's `'widget'` function. */
export function compileLayout(file: string, exportName: string): string {
  const { code } = transformFileSync(file, {
    cwd: join(__dirname, '..'),
    envName: 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  });
  const module = createContext({ exports: {}, require: () => () => ({}) });
  runInContext(code, module);
  return module.exports[exportName];
}

/** Runs a layout as the widget extension does: on JSON, with only @expo/ui and JSX in scope. */
export function renderLayout(layout: string, props: object, environment: object) {
  const views = Object.keys(require('@expo/ui/swift-ui')).map((name) => [name, name]);
  const scope = createContext({
    ...Object.fromEntries(views),
    ...require('@expo/ui/swift-ui/modifiers'),
    _jsx: draw,
    _jsxs: draw,
  });
  return runInContext(
    `(${layout})(${JSON.stringify(props)}, ${JSON.stringify(environment)})`,
    scope
  );
}

/** The props of every view of one type, in reading order. */
export function viewsIn(node: WidgetNode | undefined, type: string): WidgetNode['props'][] {
  if (!node?.props) return [];
  const inside = [node.props.children].flat(Infinity).flatMap((child) => viewsIn(child, type));
  return node.type === type ? [node.props, ...inside] : inside;
}
