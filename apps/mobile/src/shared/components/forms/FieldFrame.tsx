import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, usePalette, type Look } from '@/theme';
import { AppText } from '../AppText';
import { Icon, RowIcon } from '../Icon';
import { Stack } from '../Layout';
import { Tappable } from '../Tappable';

export interface FieldProps {
  /** The key in formik's values. */
  name: string;
  label: string;
  hint?: string;
}

/** The field's error, once the member has tried to save, or has typed in it and moved on. */
export function useFieldError(name: string): string | undefined {
  const [, { touched, error, value, initialValue }] = useField(name);
  const { submitCount } = useFormikContext();
  return submitCount > 0 || (touched && value !== initialValue)
    ? error
    : undefined;
}

/** A caption above a control, and its error or hint beneath. */
export function FieldFrame({
  name,
  label,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const error = useFieldError(name);
  return (
    <Stack gap={6}>
      <AppText variant="caption">{label}</AppText>
      {children}
      {error ? (
        <AppText variant="small" color="red" role="alert">
          {error}
        </AppText>
      ) : (
        !!hint && <AppText variant="small">{hint}</AppText>
      )}
    </Stack>
  );
}

interface PickerFieldProps extends FieldProps, Partial<Look> {
  /** The chosen value in words. */
  shown: string | null | undefined;
  placeholder: string;
  onPress: () => void;
}

/** A field that opens a sheet. */
export function PickerField({
  shown,
  placeholder,
  icon,
  tone,
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  const { inputBorder, tones } = usePalette();
  const borderColor = useFieldError(field.name) ? tones.red.ink : inputBorder;
  return (
    <FieldFrame {...field}>
      <Tappable
        label={`${field.label}: ${shown || placeholder}`}
        onPress={onPress}
        style={[styles.picker, { borderColor }]}
      >
        {icon && <RowIcon icon={icon} tone={tone} size={32} />}
        <AppText color={shown ? 'text' : 'hint'} style={styles.shown}>
          {shown || placeholder}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  shown: { flex: 1 },
});
