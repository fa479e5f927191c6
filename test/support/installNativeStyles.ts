import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';

/** Runs Tailwind as NativeWind's Metro plugin does for iOS. */
function compileStyleSheet() {
  return execFileSync(
    'npx',
    ['tailwindcss', '--input', 'src/themes/global.css'],
    {
      cwd: path.join(__dirname, '../..'),
      env: {...process.env, NATIVEWIND_OS: 'ios'},
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** Makes `className` yield the iPhone's styles in this test file. By default Jest ignores it. */
export function installNativeStyles() {
  const css = compileStyleSheet();

  beforeEach(() => {
    setupAllComponents();
    registerCSS(css, {inlineRem: 16});
  });
}
