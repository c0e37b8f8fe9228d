import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { FormFrame, settleForm, TextField } from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { sendEdit, useView } from '@/store';

export function DisplayNameScreen({
  navigation,
}: ScreenProps<'DisplayName'>): ReactNode {
  const { settings, welcome } = useText();
  const user = useView('user');
  const form = useFormik({
    initialValues: { displayName: user?.displayName ?? '' },
    validate: ({ displayName }) =>
      displayName.trim() ? {} : { displayName: welcome.problems.name },
    async onSubmit(values, helpers) {
      const body = { displayName: values.displayName.trim() };
      const outcome = await sendEdit('PATCH /me', { body }, [
        { view: 'user', set: body },
      ]);
      if (settleForm(helpers, values, outcome)) navigation.goBack();
    },
  });
  return (
    <FormFrame form={form}>
      <TextField
        name="displayName"
        label={settings.name.label}
        hint={settings.name.hint}
        maxLength={NAME_MAX_LENGTH}
        autoFocus
        onSubmitEditing={() => void form.submitForm()}
      />
    </FormFrame>
  );
}
