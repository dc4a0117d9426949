import { Converter, CustomConverter } from 'opencc-js';
import type { TraditionalOverrides } from './sourceSchemas';

/** Converts characters only, so the names of mainland laws and institutions keep their wording. */
const convertCharacters = Converter({ from: 'cn', to: 'tw' });

/** Converts Simplified Chinese `text`, then applies `overrides` to the converted output. */
export function convertToTraditional(text: string, overrides: TraditionalOverrides): string {
  const applyOverrides = CustomConverter(overrides.map(({ from, to }) => [from, to]));
  return applyOverrides(convertCharacters(text));
}
