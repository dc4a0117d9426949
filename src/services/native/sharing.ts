import Share from 'react-native-share';
import type { SharingService } from '../types';

export const sharing: SharingService = {
  async shareFiles(uris, mimeType) {
    // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
    const attachments = uris.length === 1 ? { url: uris[0] } : { urls: uris };
    const { success } = await Share.open({ ...attachments, type: mimeType, failOnCancel: false });
    return success ? 'shared' : 'cancelled';
  },
};
