import { isEmail, passwordProblem } from '@finance-habit/core/member';
import {
  useFormik,
  type FormikContextType,
  type FormikErrors,
  type FormikHelpers,
} from 'formik';
import { currentText, useLanguage } from '@/i18n';
import { call, codeOf } from '@/services/api';
import { deviceTimezone } from '@/services/device';
import { showFormError } from '@/shared/components';
import { beginSession, useStore } from '@/store';

export interface SignInValues {
  mode: 'create' | 'signIn';
  displayName: string;
  email: string;
  password: string;
}

/** The form's status after a sign-in that matched no account. */
export const UNKNOWN_PAIR = { isUnknownPair: true };

function problemsOf(values: SignInValues): FormikErrors<SignInValues> {
  const { problems } = currentText().welcome;
  const { mode, displayName, email, password } = values;
  const weakness = mode === 'create' && passwordProblem(password, email);
  return {
    ...(mode === 'create' &&
      !displayName.trim() && { displayName: problems.name }),
    ...(!isEmail(email) && { email: problems.email }),
    ...(weakness && { password: problems[weakness] }),
    ...(!password && { password: problems.password }),
  };
}

function explain(
  error: unknown,
  values: SignInValues,
  form: FormikHelpers<SignInValues>,
): void {
  const code = codeOf(error);
  if (code === 'sign_in_failed') form.setStatus(UNKNOWN_PAIR);
  else if (code !== 'email_taken') showFormError(form, values, error);
  else form.setFieldError('email', currentText().welcome.problems.taken);
}

export function useSignInForm(): FormikContextType<SignInValues> {
  const language = useLanguage();
  const hasSignedIn = useStore((state) => state.preferences.hasSignedIn);
  return useFormik<SignInValues>({
    initialValues: {
      mode: hasSignedIn ? 'signIn' : 'create',
      displayName: '',
      email: '',
      password: '',
    },
    validate: problemsOf,
    async onSubmit(values, form) {
      const { mode, displayName, email, password } = values;
      const isNew = mode === 'create';
      const body = {
        email: email.trim(),
        password,
        timezone: deviceTimezone(),
        language,
        ...(isNew && { create: true, displayName: displayName.trim() }),
      };
      try {
        await beginSession(await call('POST /auth/signin', { body }), {
          isNew,
        });
      } catch (error) {
        explain(error, values, form);
      }
    },
  });
}
