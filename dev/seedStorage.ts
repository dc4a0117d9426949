import { EMPTY_RECORDS } from '@/domain/records/defaults';
import { writeRecords, writeSettings } from '@/store/writeStorage';
import { SEED_PARAMETERS, type PreviewOptions } from './previewOptions';
import { createSampleRecords } from './sampleRecords';
import { browserStorage } from './services/storage';

/** Stores the settings and sample records that `options` asks for. */
export async function seedStorage(options: PreviewOptions): Promise<void> {
  if (options.settings) {
    await writeSettings(browserStorage, options.settings);
  }
  if (options.hasSampleRecords) {
    await writeRecords(
      browserStorage,
      EMPTY_RECORDS,
      createSampleRecords(new Date(), options.settings?.language ?? 'en'),
    );
  }

  // Without these parameters, a reload keeps the changes made since.
  const url = new URL(location.href);
  SEED_PARAMETERS.forEach(name => url.searchParams.delete(name));
  history.replaceState(null, '', url.href);
}
