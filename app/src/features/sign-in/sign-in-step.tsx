import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Hero } from '../../ui/hero';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TitleBar } from '../../ui/title-bar';

interface Props {
  title: string;
  lead: string;
  children: ReactNode;
  /** Goes below the form. */
  after: ReactNode;
}

export function SignInStep({ title, lead, children, after }: Props) {
  const form = (
    <Card gap="l">
      <Text color="muted">{lead}</Text>
      {children}
    </Card>
  );
  return (
    <ScrollScreen bar={<TitleBar />} hero={<Hero scene="corner" title={title} overlap={form} />}>
      {after}
    </ScrollScreen>
  );
}
