import { useEffect, useState } from 'react';
import type { SignedIn } from '@rental/domain';
import { session } from '../../data/session';
import type { ScreenProps } from '../../routes';
import { ScrollScreen } from '../../ui/screen';
import { AppleOption } from './apple-option';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const [email, setEmail] = useState('');
  const [codeSent, setCodeSent] = useState(false);
  useEffect(() => () => session.closePrompt(), []);

  function awaitCode(address: string) {
    setEmail(address);
    setCodeSent(true);
  }
  function finish(signedIn: SignedIn) {
    const resume = session.prompt?.resume;
    session.set(signedIn);
    navigation.goBack();
    resume?.();
  }

  return (
    <ScrollScreen>
      {codeSent ? (
        <CodeStep email={email} onSignedIn={finish} onOtherAddress={() => setCodeSent(false)} />
      ) : (
        <>
          <EmailStep email={email} onSent={awaitCode} />
          <AppleOption onSignedIn={finish} />
        </>
      )}
    </ScrollScreen>
  );
}
