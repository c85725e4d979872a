import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { ErrorText } from './notices';
import { Text } from './text';
import { FONTS, makeStyles, RADIUS, useColors } from './theme';

interface FieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, style, ...input }: FieldProps): ReactElement {
  const styles = useStyles();
  const { muted } = useColors();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={muted}
        {...input}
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
