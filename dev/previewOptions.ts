import { LANGUAGES } from '@/domain/content/types';
import { APPEARANCES, FONT_STEPS, type Settings } from '@/domain/records/types';

/** Parameters that write to the storage before the app starts. */
export const SEED_PARAMETERS = ['sample', 'language', 'fontStep', 'appearance'];

/** The preview's query parameters. docs/architecture.md describes each one. */
export interface PreviewOptions {
  hasSampleRecords: boolean;
  /** Replaces the stored settings and skips the language picker. */
  settings: Settings | null;
  initialUrl: string | null;
  isOffline: boolean;
  isStorageSlow: boolean;
  isDenied(permission: 'notifications' | 'exactAlarms' | 'photos' | 'calls'): boolean;
  isFailing(operation: 'read' | 'write' | 'share'): boolean;
}

export function readPreviewOptions(query: string): PreviewOptions {
  const parameters = new URLSearchParams(query);
  const hasListValue = (name: string, value: string) =>
    (parameters.get(name) ?? '').split(',').includes(value);
  const hasSettings = SEED_PARAMETERS.some(name => parameters.has(name));
  const settings: Settings = {
    language: LANGUAGES.find(value => value === parameters.get('language')) ?? 'en',
    fontStep: FONT_STEPS.find(value => value === Number(parameters.get('fontStep'))) ?? 2,
    appearance: APPEARANCES.find(value => value === parameters.get('appearance')) ?? 'system',
    onboarded: true,
    lastExportedAt: null,
  };
  return {
    hasSampleRecords: parameters.has('sample'),
    settings: hasSettings ? settings : null,
    initialUrl: parameters.get('link'),
    isOffline: parameters.has('offline'),
    isStorageSlow: parameters.has('slow'),
    isDenied: permission => hasListValue('deny', permission),
    isFailing: operation => hasListValue('fail', operation),
  };
}
