import { emailSchema, serverAddressSchema, signInCodeSchema } from '@aforesaid/contract';
import { useState } from 'react';
import { useSession } from '../../api/session-provider';
import { useServices } from '../../services';
import { useToast } from '../../ui';
import { useAttempt, type Attempt } from './use-attempt';
import { useField, type FieldState } from './use-field';

export interface SignInForm {
  /** Null in a browser, where the server is the page's own. */
  server: FieldState | null;
  email: FieldState;
  code: FieldState;
  /** Where the code went; null until one is sent. */
  sentTo: string | null;
  sendCode: Attempt;
  resendCode: Attempt;
  verifyCode: Attempt;
  changeEmail(): void;
}

export function useSignInForm(initialEmail?: string): SignInForm {
  const { auth, platform } = useServices();
  const session = useSession();
  const showToast = useToast();
  const serverField = useField(serverAddressSchema, platform.server.get());
  const server = platform.server.set ? serverField : null;
  const email = useField(emailSchema, initialEmail);
  const code = useField(signInCodeSchema);
  const [sentTo, setSentTo] = useState<string | null>(null);

  async function requestCode(address: string): Promise<void> {
    await auth.requestCode(address);
    code.props.onChangeText('');
    setSentTo(address);
  }

  const sendCode = useAttempt(async () => {
    const origin = server?.validate();
    const address = email.validate();
    if (origin === null || address === null) return;
    if (origin) await platform.server.set?.(origin);
    await requestCode(address);
  }, email.showError);

  const resendCode = useAttempt(async () => {
    if (!sentTo) return;
    await requestCode(sentTo);
    showToast({ message: 'A new code is on its way.' });
  }, code.showError);

  const verifyCode = useAttempt(async () => {
    const digits = code.validate();
    if (sentTo && digits) await session.verify(sentTo, digits);
  }, code.showError);

  const changeEmail = (): void => setSentTo(null);

  return { server, email, code, sentTo, sendCode, resendCode, verifyCode, changeEmail };
}
