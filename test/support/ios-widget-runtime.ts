import path from "node:path";
import { createContext, runInContext } from "node:vm";

import { build, type Plugin } from "esbuild";

export type WidgetNode = { type: string; props: Record<string, unknown> };

type Environment = { widgetFamily: string; colorScheme?: string; widgetRenderingMode?: string };

const BUNDLE_DIRECTORY = path.resolve("node_modules/expo-widgets/bundle");

// The package's Metro configuration replaces the same modules in the extension's bundle. They are
// CommonJS here because the stubs lack some of the names that are imported from them.
const stubPlugin: Plugin = {
  name: "stubs",
  setup(pluginBuild) {
    const filter = /^(expo|expo-modules-core|react|react\/jsx-runtime|react-native.*)$/;
    pluginBuild.onResolve({ filter }, (module) => ({ path: module.path, namespace: "stub" }));
    pluginBuild.onLoad({ filter, namespace: "stub" }, (module) => ({
      resolveDir: BUNDLE_DIRECTORY,
      contents: /^react-native./.test(module.path)
        ? "module.exports = {};"
        : `module.exports = require("./${path.basename(module.path)}-stub");`,
    }));
  },
};

/** Evaluates `layout` in expo-widgets' own runtime, as the widget extension does. */
export async function loadIosWidget(layout: unknown) {
  const { outputFiles } = await build({
    entryPoints: [path.join(BUNDLE_DIRECTORY, "index.ts")],
    plugins: [stubPlugin],
    define: { __DEV__: "false" },
    tsconfigRaw: {},
    jsx: "automatic",
    bundle: true,
    write: false,
    logLevel: "silent",
  });
  const context = createContext({
    get Date() {
      // Follows jest's fake clock.
      return Date;
    },
  });
  runInContext(`${outputFiles[0]!.text}; __expoWidgetLayout = (${String(layout)});`, context);
  return {
    render: (props: object, environment: Environment): WidgetNode =>
      context.__expoWidgetRender(props, environment),
    /** Returns the props after a press of the button `target`. */
    press: <Props extends object>(
      props: Props,
      environment: Environment,
      target: string,
    ): Props => ({
      ...props,
      ...context.__expoWidgetHandlePress(props, { ...environment, target }),
    }),
  };
}

/** The value of `propName` in each node that has one, in document order. */
export function collectProps(node: WidgetNode, propName: string): unknown[] {
  const children = [node.props.children ?? []].flat() as WidgetNode[];
  const ownValues = node.props[propName] === undefined ? [] : [node.props[propName]];
  return [...ownValues, ...children.flatMap((child) => collectProps(child, propName))];
}
