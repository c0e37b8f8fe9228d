import {
  NAME_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from '@finance-habit/core/member';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useText } from '@/i18n';
import {
  Banner,
  Button,
  FormFrame,
  Segmented,
  TextField,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useStore } from '@/store';
import { Introduction } from '../components/Introduction';
import { ServerForm } from '../components/ServerForm';
import {
  UNKNOWN_PAIR,
  useSignInForm,
  type SignInValues,
} from '../useSignInForm';

export function WelcomeScreen(): ReactNode {
  const { welcome } = useText();
  const navigator = useNavigator();
  const hasExpired = useStore((state) => state.hasExpired);
  const server = useStore((state) => state.serverAddress);
  const [isChoosingServer, setIsChoosingServer] = useState(false);
  const form = useSignInForm();
  const emailField = useRef<TextInput>(null);
  const passwordField = useRef<TextInput>(null);
  const { mode, email, displayName } = form.values;
  const isCreating = mode === 'create';

  function switchTo(next: SignInValues['mode'], name = displayName): void {
    form.resetForm({
      values: { ...form.values, mode: next, displayName: name },
    });
  }

  const offer = form.status === UNKNOWN_PAIR && (
    <Banner
      tone="amber"
      title={welcome.unknownPair}
      action={{
        label: welcome.createInstead,
        onPress: () => switchTo('create', displayName || suggestedName(email)),
      }}
    />
  );

  if (!server || isChoosingServer) {
    return (
      <SafeAreaView edges={['top']} style={styles.fill}>
        <ServerForm onDone={() => setIsChoosingServer(false)} />
      </SafeAreaView>
    );
  }
  return (
    <SafeAreaView edges={['top']} style={styles.fill}>
      <FormFrame
        form={form}
        guarded={false}
        saveLabel={isCreating ? welcome.create : welcome.signIn}
        footer={offer}
      >
        <Introduction />
        {hasExpired && <Banner title={welcome.expired} />}
        <Segmented
          value={mode}
          onChange={switchTo}
          options={[
            { value: 'create', label: welcome.newHere },
            { value: 'signIn', label: welcome.returning },
          ]}
        />
        {isCreating && (
          <TextField
            name="displayName"
            label={welcome.name}
            autoComplete="given-name"
            maxLength={NAME_MAX_LENGTH}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => emailField.current?.focus()}
          />
        )}
        <TextField
          ref={emailField}
          name="email"
          label={welcome.email}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordField.current?.focus()}
        />
        <TextField
          ref={passwordField}
          name="password"
          label={welcome.password}
          hint={
            isCreating ? welcome.passwordHint(PASSWORD_MIN_LENGTH) : undefined
          }
          secret
          autoComplete={isCreating ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={() => void form.submitForm()}
        />
        {!isCreating && (
          <Button
            kind="text"
            label={welcome.forgot}
            onPress={() => navigator.navigate('Recover', { email })}
          />
        )}
        {Platform.OS !== 'web' && (
          <Button
            kind="text"
            tone="neutral"
            icon="server-outline"
            label={welcome.server.current(new URL(server).host)}
            onPress={() => setIsChoosingServer(true)}
          />
        )}
      </FormFrame>
    </SafeAreaView>
  );
}

function suggestedName(email: string): string {
  return email.trim().replace(/@.*/, '').slice(0, NAME_MAX_LENGTH);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
