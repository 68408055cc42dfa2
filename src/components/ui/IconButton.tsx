import { MIN_TARGET_SIZE, RADIUS, type ColorName } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'plain';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, variant === 'outlined' && styles.outlined]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
}));
