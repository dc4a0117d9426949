import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { toPoints, useCardTokens, type CardColorName } from './cardTokens';

interface PanelProps extends ViewProps {
  fillColor?: CardColorName;
  borderColor?: CardColorName;
}

export function Panel({
  fillColor = 'panel',
  borderColor = fillColor,
  style,
  ...props
}: PanelProps): ReactNode {
  const { colors } = useCardTokens();
  const panelStyle = {
    paddingHorizontal: toPoints(34),
    paddingVertical: toPoints(26),
    borderRadius: toPoints(24),
    borderWidth: toPoints(2),
    borderColor: colors[borderColor],
    backgroundColor: colors[fillColor],
  };
  return <View style={[panelStyle, style]} {...props} />;
}
