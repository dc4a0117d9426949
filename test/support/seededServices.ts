import { EMPTY_RECORDS } from '@/domain/records/defaults';
import { readStorage } from '@/store/readStorage';
import { writeRecords, writeSettings } from '@/store/writeStorage';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildRecords, buildSettings } from '../fixtures/records';

/** Returns fakes whose storage holds an onboarded reader's `settings` and the given collections. */
export async function createSeededServices({ settings, ...collections } = {}) {
  const services = createFakeServices();
  await writeSettings(services.storage, buildSettings(settings));
  await writeRecords(services.storage, EMPTY_RECORDS, buildRecords(collections));
  return services;
}

/** Returns the records that the next launch would read. */
export async function readStoredRecords({ storage, clock }) {
  return (await readStorage(storage, buildSettings(), clock.getCurrentTime())).records;
}
