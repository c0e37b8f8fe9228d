import type { FormikHelpers } from 'formik';
import { currentText, errorText } from '@/i18n';
import { ApiError } from '@/services/api';
import type { EditOutcome } from '@/store';
import { showToast } from '../Toast';

/** Puts a failed call's messages beside their fields, and any other above the button. */
export function showFormError<Values extends object>(
  form: FormikHelpers<Values>,
  values: Values,
  error: unknown,
): void {
  const fields = (error instanceof ApiError && error.problem?.fields) || {};
  const known = Object.entries(fields).filter(([name]) => name in values);
  for (const [name, message] of known) form.setFieldError(name, message);
  if (known.length === 0) form.setStatus(errorText(error));
}

/** True when the form may close: its edit was saved or queued. A refusal is shown inline. */
export function settleForm<Values extends object>(
  form: FormikHelpers<Values>,
  values: Values,
  outcome: EditOutcome<unknown>,
): boolean {
  if (outcome.status === 'refused') showFormError(form, values, outcome.error);
  if (outcome.status === 'queued') showToast(currentText().common.queued);
  return outcome.status !== 'refused';
}
