import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { FormFrame, TextField } from '@/shared/components';
import { useNavigator } from '@/shared/routes';

interface TextEditorProps {
  label: string;
  hint: string;
  initial: string;
  maxLength: number;
  multiline?: boolean;
  onSave: (text: string) => void;
}

/** A screen with one optional field. */
export function TextEditor({
  initial,
  onSave,
  ...field
}: TextEditorProps): ReactNode {
  const navigator = useNavigator();
  const form = useFormik({
    initialValues: { text: initial },
    onSubmit({ text }) {
      onSave(text.trim());
      navigator.goBack();
    },
  });
  return (
    <FormFrame form={form}>
      <TextField
        {...field}
        name="text"
        autoFocus
        onSubmitEditing={
          field.multiline ? undefined : () => void form.submitForm()
        }
      />
    </FormFrame>
  );
}
