// NativeWind is disabled under Jest, so `className` has no effect unless a test installs it.
import { execFileSync } from 'node:child_process';

import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Returns the app's Tailwind stylesheet, as Metro compiles it for the platform under test. */
export function compileStylesheet() {
  const cliPath = require.resolve('tailwindcss/lib/cli.js');
  return execFileSync(process.execPath, [cliPath, '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Makes `className` resolve against `stylesheet` for the current test. */
export function installStylesheet(stylesheet) {
  setupAllComponents();
  registerCSS(stylesheet, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}
