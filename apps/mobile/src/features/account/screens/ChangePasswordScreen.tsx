import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { call } from '@/services/api';
import {
  AppText,
  FormFrame,
  showFormError,
  showToast,
  TextField,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useView } from '@/store';
import {
  newPasswordErrors,
  NewPasswordField,
} from '../components/NewPasswordField';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactNode {
  const { account, welcome } = useText();
  const text = account.password;
  const email = useView('user')?.email ?? '';
  const form = useFormik({
    initialValues: { currentPassword: '', password: '' },
    validate: ({ currentPassword, password }) => ({
      ...(!currentPassword && { currentPassword: welcome.problems.password }),
      ...newPasswordErrors(password, email),
    }),
    async onSubmit(body, helpers) {
      try {
        // Never queued, which would store passwords on the device.
        await call('PUT /me/password', { body });
        showToast(text.changed);
        navigation.goBack();
      } catch (error) {
        showFormError(helpers, body, error);
      }
    },
  });
  return (
    <FormFrame form={form}>
      <AppText color="secondary">{text.note}</AppText>
      <TextField
        name="currentPassword"
        label={text.current}
        secret
        autoComplete="current-password"
      />
      <NewPasswordField />
    </FormFrame>
  );
}
