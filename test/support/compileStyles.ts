import { mkdirSync, writeFileSync } from 'node:fs';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { compileTailwind } from '../../scripts/compileTailwind';

/** Compiles the Tailwind classes as Metro does for a phone, so that tests see real styles. */
export default async function compileStyles() {
  const styles = cssToReactNativeRuntime(await compileTailwind('ios'), { inlineRem: 16 });
  mkdirSync('build', { recursive: true });
  writeFileSync('build/test-styles.json', JSON.stringify(styles));
}
