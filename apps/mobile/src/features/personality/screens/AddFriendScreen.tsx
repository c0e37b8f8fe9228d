import { friendCodeProblem } from '@finance-habit/core/personality';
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

export function AddFriendScreen({
  navigation,
}: ScreenProps<'AddFriend'>): ReactNode {
  const { add: text, friends } = useText().personality;
  const ownCode = useView('user')?.friendCode ?? '';
  const form = useFormik({
    initialValues: { friendCode: '' },
    validate({ friendCode }) {
      const problem = friendCodeProblem(friendCode, ownCode);
      return problem ? { friendCode: text.problems[problem] } : {};
    },
    onSubmit: (body, helpers) =>
      call('POST /friends/accept', { body }).then(
        ({ status, displayName }) => {
          showToast(
            status === 'accepted' ? text.added(displayName) : text.sent,
          );
          navigation.goBack();
        },
        (error: unknown) => showFormError(helpers, body, error),
      ),
  });
  return (
    <FormFrame form={form} saveLabel={text.submit}>
      <TextField
        name="friendCode"
        label={text.label}
        hint={text.hint}
        autoFocus
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => void form.submitForm()}
      />
      <AppText color="secondary">{friends.shared}</AppText>
    </FormFrame>
  );
}
