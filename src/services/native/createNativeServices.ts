import type { Services } from '../types';
import { clock } from './clock';
import { device } from './device';
import { files } from './files';
import { imageCapture } from './imageCapture';
import { links } from './links';
import { createNetworkService } from './network';
import { photos } from './photos';
import { createReminderScheduler } from './reminders';
import { sharing } from './sharing';
import { createStorage } from './storage';
import { systemSettings } from './systemSettings';
import { widgets } from './widgets';

/** Call once, at module scope: it registers the notification handlers and configures NetInfo. */
export function createNativeServices(): Services {
  return {
    storage: createStorage(),
    reminders: createReminderScheduler(),
    systemSettings,
    widgets,
    files,
    sharing,
    imageCapture,
    photos,
    links,
    network: createNetworkService(),
    clock,
    device,
  };
}
