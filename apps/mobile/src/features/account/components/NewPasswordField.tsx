import {
  PASSWORD_MIN_LENGTH,
  passwordProblem,
} from '@finance-habit/core/member';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { currentText, useText } from '@/i18n';
import { TextField } from '@/shared/components';

export function newPasswordErrors(
  password: string,
  email: string,
): { password?: string } {
  const problem = passwordProblem(password, email);
  return problem ? { password: currentText().welcome.problems[problem] } : {};
}

/** The last field of its form, named "password". */
export function NewPasswordField(): ReactNode {
  const { account, welcome } = useText();
  const form = useFormikContext();
  return (
    <TextField
      name="password"
      label={account.password.next}
      hint={welcome.passwordHint(PASSWORD_MIN_LENGTH)}
      secret
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={() => void form.submitForm()}
    />
  );
}
