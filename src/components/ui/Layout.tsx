import { View, type FlexStyle, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: LayoutProps) {
  const layoutStyle: FlexStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...props} style={[layoutStyle, style]} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps) {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
