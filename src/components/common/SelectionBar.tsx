import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Marks the left edge of the row that the detail pane shows. */
export function SelectionBar(): ReactNode {
  return <View className="absolute inset-y-0 left-0 w-1 bg-primary" />;
}
