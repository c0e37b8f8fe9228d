import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { RecoveryCode } from '@/features/welcome';
import { useText } from '@/i18n';
import { call } from '@/services/api';
import {
  AppText,
  FormFrame,
  showFormError,
  TextField,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';

export function NewRecoveryCodeScreen({
  navigation,
}: ScreenProps<'NewRecoveryCode'>): ReactNode {
  const { account, welcome } = useText();
  const text = account.newCode;
  const [code, setCode] = useState<string>();
  const form = useFormik({
    initialValues: { password: '' },
    validate: ({ password }) =>
      password ? {} : { password: welcome.problems.password },
    async onSubmit(body, helpers) {
      try {
        setCode((await call('POST /me/recovery-code', { body })).recoveryCode);
      } catch (error) {
        showFormError(helpers, body, error);
      }
    },
  });
  if (code)
    return <RecoveryCode code={code} onSaved={() => navigation.goBack()} />;
  return (
    <FormFrame form={form} saveLabel={text.submit} guarded={false}>
      <AppText color="secondary">{text.note}</AppText>
      <TextField
        name="password"
        label={account.password.current}
        secret
        autoComplete="current-password"
      />
    </FormFrame>
  );
}
