import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { FormikProvider, type FormikContextType } from 'formik';
import { useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useText } from '@/i18n';
import { useNavigator } from '../../routes';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Screen } from '../Screen';

interface FormFrameProps<Values> {
  /** From `useFormik`. Its `status`, when it is text, shows as an error above the button. */
  form: FormikContextType<Values>;
  children: ReactNode;
  saveLabel?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** Under the save button. */
  footer?: ReactNode;
  /** Asks before leaving with changes. Leaving from inside `onSubmit` never asks. */
  guarded?: boolean;
}

/** A whole screen: fields that scroll, and a save button pinned above the keyboard. */
export function FormFrame<Values>({
  form,
  children,
  saveLabel,
  destructive,
  disabled,
  footer,
  guarded = true,
}: FormFrameProps<Values>): ReactNode {
  const { common } = useText();
  const navigator = useNavigator();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(guarded && form.dirty && !form.isSubmitting, ({ data }) =>
    setLeaving(data.action),
  );
  const actions = (
    <>
      {typeof form.status === 'string' && (
        <Banner tone="red" title={form.status} />
      )}
      {form.submitCount > 0 && !form.isValid && (
        // The field itself may be out of sight, or under the keyboard.
        <AppText variant="small" color="red" centered>
          {common.checkFields}
        </AppText>
      )}
      <Button
        kind={destructive ? 'danger' : 'primary'}
        label={saveLabel ?? common.save}
        loading={form.isSubmitting}
        disabled={disabled}
        onPress={() => {
          form.setStatus(undefined);
          void form.submitForm();
        }}
      />
      {footer}
    </>
  );
  return (
    <FormikProvider value={form}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <KeyboardAvoidingView
          behavior="padding"
          // Whatever sits above the form, which reaches the bottom of the window.
          keyboardVerticalOffset={window.height - height}
          style={styles.fill}
        >
          <Screen refreshable={false} gap={20} footer={actions}>
            {children}
          </Screen>
        </KeyboardAvoidingView>
      </View>
      <ConfirmSheet
        visible={leaving !== null}
        title={common.discard.title}
        body={common.discard.body}
        confirmLabel={common.discard.confirm}
        cancelLabel={common.discard.cancel}
        destructive
        onConfirm={() => {
          setLeaving(null);
          if (leaving) navigator.dispatch(leaving);
        }}
        onClose={() => setLeaving(null)}
      />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
