import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALE, SPACING, TYPE_SCALE } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { countCharacters } from '@/lib/text';

import { AppText } from './AppText';
import { FieldContainer, useFieldStyles } from './FieldContainer';

// The character count appears from this fraction of the limit.
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  error?: string;
  /** Shows a count near the limit. It never cuts the text. */
  characterLimit?: number;
}

function CharacterCount({ text, limit }: { text: string; limit: number }) {
  const characterCount = countCharacters(text);
  if (characterCount < limit * COUNTER_THRESHOLD) return null;
  return (
    <AppText variant="caption" color={characterCount > limit ? 'error' : 'textMuted'} align="right">
      {characterCount.toLocaleString()} / {limit.toLocaleString()}
    </AppText>
  );
}

export function TextField({ label, error, characterLimit, style, ...props }: TextFieldProps) {
  const colors = useColors();
  const styles = useTextInputStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldContainer label={label} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          fieldStyles.box,
          styles.input,
          props.multiline && styles.multiline,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
          style,
        ]}
      />
      {characterLimit !== undefined && <CharacterCount text={props.value} limit={characterLimit} />}
    </FieldContainer>
  );
}

export const useTextInputStyles = createStylesHook((colors) => ({
  // A line height moves single-line text off center on iOS.
  input: {
    fontFamily: FONT_FAMILIES.body,
    fontSize: TYPE_SCALE.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 150,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TYPE_SCALE.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
