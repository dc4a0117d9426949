import { createAppStore } from '@/store/createAppStore';
import { createSeededServices } from './seededServices';

export async function loadStore(services) {
  const store = createAppStore(services);
  await store.loadData();
  return store;
}

/** Returns a loaded store and its fakes, for an onboarded reader with the given settings and collections. */
export async function openStore(storedData) {
  const services = await createSeededServices(storedData);
  return { ...services, services, store: await loadStore(services) };
}
