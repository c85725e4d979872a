import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { ErrorText } from './notices';
import { Text } from './text';
import { FONTS, makeStyles, RADIUS, useColors } from './theme';

// Android shows a Modal's window before it can take focus, so `autoFocus` there opens no keyboard.
const NEEDS_DELAYED_FOCUS = Platform.OS === 'android';
const FOCUS_DELAY_MS = 250;

interface FieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  ref?: RefObject<TextInput | null>;
}

export function Field({
  label,
  error,
  style,
  autoFocus,
  ref,
  ...inputProps
}: FieldProps): ReactElement {
  const styles = useStyles();
  const { muted } = useColors();
  const [hasFocus, setHasFocus] = useState(false);
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;

  useEffect(() => {
    if (!autoFocus || !NEEDS_DELAYED_FOCUS) return;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus, inputRef]);

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={muted}
        {...inputProps}
        ref={inputRef}
        autoFocus={autoFocus && !NEEDS_DELAYED_FOCUS}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={[styles.input, hasFocus && styles.focused, Boolean(error) && styles.invalid, style]}
      />
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONTS.text,
    // Safari on a phone zooms the page in on any smaller field.
    fontSize: 16,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
