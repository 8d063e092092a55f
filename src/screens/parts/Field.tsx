import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput, type TextInputProps } from 'react-native-paper';
import { fontFamilies, usePalette } from '../theme';

interface FieldProps<Input extends FieldValues, Output> extends Omit<TextInputProps, 'label'> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** The value is for a machine: monospaced, and left alone by the keyboard. */
  isFact?: boolean;
}

const verbatim = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
} as const;

export function Field<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isFact,
  ...input
}: FieldProps<Input, Output>): ReactElement {
  const { panel } = usePalette();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const note = fieldState.error?.message ?? hint;
  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        style={{ backgroundColor: panel }}
        contentStyle={isFact && styles.fact}
        {...(isFact && verbatim)}
        {...input}
      />
      {note ? <HelperText type={fieldState.invalid ? 'error' : 'info'}>{note}</HelperText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ fact: { fontFamily: fontFamilies.mono, fontSize: 15 } });
