import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { createBrowserServices } from './createBrowserServices';
import { readPreviewOptions } from './previewOptions';
import { seedStorage } from './seedStorage';

async function startPreview(): Promise<void> {
  const options = readPreviewOptions(location.search);
  await seedStorage(options);
  const container = document.body.appendChild(document.createElement('main'));
  createRoot(container).render(<App services={createBrowserServices(options)} />);
}

startPreview();
