import type { WidgetSnapshotWriter } from '../types';
import NativeWidgetSnapshot from './specs/NativeWidgetSnapshot';

export const widgets: WidgetSnapshotWriter = {
  writeSnapshot: json => NativeWidgetSnapshot.writeSnapshot(json),
  clearSnapshot: () => NativeWidgetSnapshot.clearSnapshot(),
};
