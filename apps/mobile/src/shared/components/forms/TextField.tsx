import { useField } from 'formik';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useText } from '@/i18n';
import { useCurrency } from '@/store';
import { FONT, RADIUS, SPACE, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { FieldFrame, useFieldError, type FieldProps } from './FieldFrame';

interface TextFieldProps extends FieldProps, TextInputProps {
  /** Hides the text, with a button that shows it. */
  secret?: boolean;
  /** A unit at the end of the field. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  name,
  label,
  hint,
  secret,
  suffix,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const { common } = useText();
  const palette = usePalette();
  const [{ value }, , { setValue, setTouched }] = useField<string>(name);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const error = useFieldError(name);
  const accent = error ? palette.tones.red.ink : palette.tones.green.ink;
  return (
    <FieldFrame name={name} label={label} hint={hint}>
      <Row
        gap={0}
        style={[
          styles.box,
          { borderColor: error || isFocused ? accent : palette.inputBorder },
          isFocused && { boxShadow: `0 0 0 1px ${accent}` },
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          value={value}
          onChangeText={(typed) => void setValue(typed)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            // Without validating again, which would erase an error that the server sent.
            void setTouched(true, false);
          }}
          placeholderTextColor={palette.hint}
          secureTextEntry={secret && !isRevealed}
          {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
          style={[styles.input, { color: palette.text }, style]}
          {...input}
        />
        {!!suffix && (
          <AppText variant="label" color="hint" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {secret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            tone="neutral"
            label={isRevealed ? common.hidePassword : common.showPassword}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

/** Holds the text as typed: read it with core's `parseTypedAmount`. */
export function AmountField({
  currency,
  ...field
}: TextFieldProps & { currency?: string }): ReactNode {
  const mainCurrency = useCurrency();
  return (
    <TextField
      inputMode="decimal"
      suffix={currency ?? mainCurrency}
      style={styles.amount}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.field },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    fontFamily: FONT.regular,
    fontSize: 16,
    // The box around it shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  amount: { fontFamily: FONT.semibold, fontSize: 20 },
  suffix: { marginRight: SPACE.md },
});
