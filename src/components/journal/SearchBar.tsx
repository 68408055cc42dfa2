import { StyleSheet, TextInput } from 'react-native';

import { useFieldStyles } from '@/components/ui/FieldContainer';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { useTextInputStyles } from '@/components/ui/TextField';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SCREEN_GUTTER,
  SPACING,
} from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface SearchBarProps {
  query: string;
  onChange(query: string): void;
  onClose(): void;
}

export function SearchBar({ query, onChange, onClose }: SearchBarProps) {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const inputStyles = useTextInputStyles();

  return (
    <Row gap="sm" style={styles.bar}>
      <TextInput
        autoFocus
        role="searchbox"
        aria-label="Search your journal"
        placeholder="Search your journal"
        placeholderTextColor={colors.textMuted}
        returnKeyType="search"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        value={query}
        onChangeText={onChange}
        style={[fieldStyles.box, fieldStyles.focused, inputStyles.input, styles.input]}
      />
      <IconButton icon="x" label="Close search" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
