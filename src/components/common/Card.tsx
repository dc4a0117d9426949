import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-border bg-surface', className)}
      {...props}
    />
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card {...props}>
      {Children.toArray(children).flatMap((child, index) =>
        index === 0 ? [child] : [<View key={index} className="h-px bg-border" />, child],
      )}
    </Card>
  );
}
