import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { checkServer, isExposed, parseAddress } from '@/services/api';
import { AppText, Button, FormFrame, TextField } from '@/shared/components';
import { changeServer, useStore } from '@/store';
import { Introduction } from './Introduction';

export function ServerForm({ onDone }: { onDone: () => void }): ReactNode {
  const { welcome, common } = useText();
  const { server: text } = welcome;
  const current = useStore((state) => state.serverAddress);
  const form = useFormik({
    initialValues: { address: current ?? '' },
    // Formik would clear the answer of the check as the field loses the focus.
    validateOnBlur: false,
    async onSubmit(values, { setFieldError }) {
      const refuse = (problem: keyof typeof text.problems): void =>
        setFieldError('address', text.problems[problem]);
      const address = parseAddress(values.address);
      if (!address) return refuse('malformed');
      if (isExposed(address)) return refuse('exposed');
      const problem = await checkServer(address);
      if (problem) return refuse(problem);
      if (address !== current) await changeServer(address);
      onDone();
    },
  });
  return (
    <FormFrame
      form={form}
      guarded={false}
      saveLabel={text.connect}
      footer={
        !!current && (
          <Button
            kind="text"
            tone="neutral"
            label={common.cancel}
            onPress={onDone}
          />
        )
      }
    >
      <Introduction />
      <TextField
        name="address"
        label={text.label}
        hint={text.hint}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void form.submitForm()}
      />
      {!!current && <AppText variant="small">{text.warning}</AppText>}
    </FormFrame>
  );
}
