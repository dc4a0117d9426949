import { readFile } from 'node:fs/promises';
import postcss from 'postcss';
import tailwindcss from 'tailwindcss';

const STYLESHEET_PATH = 'src/theme/global.css';

/** Compiles the app's stylesheet outside Metro, for the browser preview and for Jest. */
export async function compileTailwind(platform: 'web' | 'ios'): Promise<string> {
  // NativeWind's Tailwind preset reads the platform from this variable.
  process.env.NATIVEWIND_OS = platform;
  const source = await readFile(STYLESHEET_PATH, 'utf8');
  const result = await postcss([tailwindcss()]).process(source, { from: STYLESHEET_PATH });
  return result.css;
}
