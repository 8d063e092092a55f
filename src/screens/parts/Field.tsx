import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';
import { fontFamilies, sizes, usePalette } from '../theme';
import { Direction } from './Direction';

interface FieldProps<Input extends FieldValues, Output> extends TextInputProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** The value is for a machine: monospaced, left to right, and left alone by the keyboard. */
  isFact?: boolean;
  /** An `IconAction` at the field's end. */
  trailing?: ReactNode;
}

const verbatim = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
} as const;

/** The label stands above. Paper's floating one follows the phone's direction, not the app's language. */
export function Field<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isFact,
  trailing,
  onBlur,
  ...input
}: FieldProps<Input, Output>): ReactElement {
  const { panel, text, secondaryText, ink, error } = usePalette();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur: markTouched } = field;
  const [hasFocus, setHasFocus] = useState(false);
  const note = fieldState.error?.message ?? hint;
  const noteColor = fieldState.invalid ? error : secondaryText;
  const accent = hasFocus && !fieldState.invalid ? ink : noteColor;
  const Box = isFact ? Direction : View;
  return (
    <View style={styles.field}>
      <Text variant="labelLarge" style={{ color: accent }}>
        {label}
      </Text>
      <Box style={[styles.box, hasFocus && styles.focused, { backgroundColor: panel, borderColor: accent }]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setHasFocus(true)}
          onBlur={(event) => {
            setHasFocus(false);
            markTouched();
            onBlur?.(event);
          }}
          cursorColor={ink}
          style={[styles.input, isFact && styles.fact, input.multiline && styles.lines, { color: text }]}
          {...(isFact && verbatim)}
          {...input}
        />
        {trailing}
      </Box>
      {note ? (
        <Text variant="bodySmall" aria-live="polite" style={{ color: noteColor }}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, padding: 1, borderRadius: sizes.corner },
  focused: { borderWidth: 2, padding: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: 14,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  fact: { fontFamily: fontFamilies.mono, fontSize: 15 },
  lines: { paddingVertical: 12, textAlignVertical: 'top' },
});
