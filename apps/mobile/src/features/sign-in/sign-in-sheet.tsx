import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button, Field, FONTS, Note, Sheet, Text } from '../../ui';
import { useSignInForm, type SignInForm } from './use-sign-in-form';

interface SignInSheetProps {
  initialEmail?: string;
  onClose(): void;
}

export function SignInSheet({ initialEmail, onClose }: SignInSheetProps): ReactElement {
  const form = useSignInForm(initialEmail);
  const [label, attempt] = form.sentTo
    ? ['Continue', form.verifyCode]
    : ['Send code', form.sendCode];

  return (
    <Sheet
      title="Sign in"
      onClose={onClose}
      footer={<Button label={label} busy={attempt.isPending} onPress={attempt.run} />}
    >
      {form.sentTo ? <CodeStep form={form} /> : <EmailStep form={form} />}
    </Sheet>
  );
}

function EmailStep({ form }: { form: SignInForm }): ReactElement {
  // Fixed at mount, so that typing a server address doesn't move the focus.
  const [needsServer] = useState(form.server?.props.value === '');
  const emailRef = useRef<TextInput>(null);
  return (
    <>
      {form.server && (
        <Field
          {...form.server.props}
          label="Server address"
          placeholder="https://chats.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={needsServer}
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmitEditing={() => emailRef.current?.focus()}
        />
      )}
      <Field
        {...form.email.props}
        ref={emailRef}
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!needsServer}
        enterKeyHint="send"
        blurOnSubmit={false}
        onSubmitEditing={form.sendCode.run}
      />
      <Note>We mail you a six-digit code. Your first sign-in creates your archive.</Note>
    </>
  );
}

function CodeStep({ form }: { form: SignInForm }): ReactElement {
  return (
    <>
      <Text color="muted">
        If {form.sentTo} may use this server, a code is on its way there. It works for 10 minutes.
      </Text>
      <Field
        {...form.code.props}
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        blurOnSubmit={false}
        onSubmitEditing={form.verifyCode.run}
        style={styles.code}
      />
      <View style={styles.links}>
        <Button
          variant="link"
          label="Resend code"
          busy={form.resendCode.isPending}
          onPress={form.resendCode.run}
        />
        <Button variant="link" label="Change email" onPress={form.changeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.code, fontSize: 21, letterSpacing: 6 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
});
