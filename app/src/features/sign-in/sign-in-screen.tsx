import { useEffect, useState } from 'react';
import type { SignedIn } from '@rental/domain';
import { session } from '../../data/session';
import type { ScreenProps } from '../../routes';
import type { AwaitedCode } from './ask-for-code';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { useProgress } from './use-progress';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { awaited, setAwaited, leave } = useProgress(navigation);
  const [email, setEmail] = useState(awaited?.email ?? '');
  useEffect(() => () => session.closePrompt(), []);

  function awaitCode(code: AwaitedCode) {
    setEmail(code.email);
    setAwaited(code);
  }
  function finish(signedIn: SignedIn) {
    const resume = session.prompt?.resume;
    session.set(signedIn);
    leave();
    resume?.();
  }

  return awaited ? (
    <CodeStep
      awaited={awaited}
      onResent={setAwaited}
      onSignedIn={finish}
      onOtherAddress={() => setAwaited(undefined)}
    />
  ) : (
    <EmailStep email={email} onSent={awaitCode} onSignedIn={finish} />
  );
}
