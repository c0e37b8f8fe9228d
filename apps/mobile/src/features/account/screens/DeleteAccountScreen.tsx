import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Banner,
  FormFrame,
  showFormError,
  TextField,
} from '@/shared/components';
import { useIsOffline } from '@/store';
import { deleteAccount } from '../lostReplies';

export function DeleteAccountScreen(): ReactNode {
  const { account, welcome } = useText();
  const text = account.deletion;
  const isOffline = useIsOffline();
  const form = useFormik({
    initialValues: { password: '' },
    validate: ({ password }) =>
      password ? {} : { password: welcome.problems.password },
    async onSubmit(body, helpers) {
      try {
        await deleteAccount(body);
      } catch (error) {
        showFormError(helpers, body, error);
      }
    },
  });
  return (
    <FormFrame
      form={form}
      saveLabel={text.confirm}
      destructive
      guarded={false}
      disabled={isOffline}
    >
      <AppText variant="title" role="heading">
        {text.heading}
      </AppText>
      <AppText color="secondary">{text.body}</AppText>
      <Banner tone="amber" {...text.billing} />
      <TextField
        name="password"
        label={text.password}
        secret
        autoComplete="current-password"
      />
    </FormFrame>
  );
}
