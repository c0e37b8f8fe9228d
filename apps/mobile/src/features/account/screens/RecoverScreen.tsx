import { isEmail } from '@finance-habit/core/member';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  FormFrame,
  showFormError,
  TextField,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { beginSession } from '@/store';
import {
  newPasswordErrors,
  NewPasswordField,
} from '../components/NewPasswordField';
import { recover } from '../lostReplies';

export function RecoverScreen({ route }: ScreenProps<'Recover'>): ReactNode {
  const { account, welcome } = useText();
  const text = account.recover;
  const form = useFormik({
    initialValues: {
      email: route.params?.email ?? '',
      recoveryCode: '',
      password: '',
    },
    validate: ({ email, recoveryCode, password }) => ({
      ...(!isEmail(email) && { email: welcome.problems.email }),
      ...(!recoveryCode.trim() && { recoveryCode: text.codeMissing }),
      ...newPasswordErrors(password, email),
    }),
    async onSubmit(body, helpers) {
      try {
        await beginSession(await recover(body));
      } catch (error) {
        showFormError(helpers, body, error);
      }
    },
  });
  return (
    <FormFrame form={form} saveLabel={text.submit}>
      <AppText color="secondary">{text.note}</AppText>
      <TextField
        name="email"
        label={welcome.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="recoveryCode"
        label={welcome.recovery.caption}
        hint={text.codeHint}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NewPasswordField />
    </FormFrame>
  );
}
