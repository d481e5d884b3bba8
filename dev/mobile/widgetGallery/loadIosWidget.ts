import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { createContext, runInContext, runInNewContext } from 'node:vm';

import { transformFileSync } from '@babel/core';
import type { WidgetStyle } from '@farhop/core';
import type { IosWidgetProps } from '@farhop/mobile/src/widgets/ios/buildIosWidgetProps';
import * as v from 'valibot';

import { parseSwiftUiNode, type SwiftUiNode } from './swiftUiNode';

export type IosFamily = 'systemSmall' | 'systemMedium' | 'accessoryRectangular';
type Environment = {
  widgetFamily: IosFamily;
  colorScheme: 'light' | 'dark';
  configuration: { style: WidgetStyle };
};
export type RenderIosWidget = (
  props: Partial<IosWidgetProps>,
  environment: Environment,
) => SwiftUiNode;

// Relative to the repository root, where npm scripts run.
const MOBILE_DIRECTORY = path.resolve('mobile');
const BUILD_SCRIPT_PATH = path.resolve('node_modules/expo-widgets/scripts/build-bundle.mjs');
const RUNTIME_PATH = path.resolve('.cache/widgetGallery/ExpoWidgets.bundle');

/** Runs the script with which Xcode builds the JavaScript runtime of the widget extension. */
function buildRuntime(): string {
  mkdirSync(path.dirname(RUNTIME_PATH), { recursive: true });
  execFileSync(
    process.execPath,
    [BUILD_SCRIPT_PATH, MOBILE_DIRECTORY, '--bundle-output', RUNTIME_PATH],
    {
      env: {
        ...process.env,
        ...parseEnv(readFileSync(path.join(MOBILE_DIRECTORY, '.env.example'), 'utf8')),
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  return readFileSync(RUNTIME_PATH, 'utf8');
}

/** Returns the string into which the app's Babel preset turns the `'widget'` function. */
function compileLayout(): string {
  const result = transformFileSync(path.join(MOBILE_DIRECTORY, 'src/widgets/ios/EsimWidget.tsx'), {
    cwd: MOBILE_DIRECTORY,
    presets: ['babel-preset-expo'],
    envName: 'production',
    caller: { name: 'metro' },
  });
  const moduleExports = {};
  runInNewContext(v.parse(v.string(), result?.code), {
    exports: moduleExports,
    require: () => ({}),
  });
  return v.parse(v.object({ EsimWidget: v.string() }), moduleExports).EsimWidget;
}

/** Evaluates the widget as the extension does: the layout string inside the runtime bundle. */
export function loadIosWidget(): RenderIosWidget {
  const context = createContext({});
  runInContext(buildRuntime(), context);
  runInContext(`globalThis.__expoWidgetLayout = (${compileLayout()})`, context);
  return (props, environment) => {
    const call = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
    return parseSwiftUiNode(runInContext(`JSON.stringify(${call})`, context));
  };
}
