import { makeAutoObservable, observableRef } from 'mobx';
import type { SignedIn, User } from '@rental/domain';
import { whenHydrated } from '../platform/served-page';
import { vault } from '../platform/vault';

const KEY = 'session';

class Session {
  current: SignedIn | null = null;
  /** Set while Sign in is wanted, with what to do once it succeeds. */
  prompt: { resume?: () => void } | null = null;

  constructor() {
    makeAutoObservable(this, { current: observableRef, prompt: observableRef });
    whenHydrated(() => {
      this.reload();
      vault.watch(KEY, () => this.reload());
    });
  }

  get user(): User | null {
    return this.current?.user ?? null;
  }

  set(current: SignedIn | null) {
    vault.set(KEY, JSON.stringify(current));
    this.current = current;
  }

  updateUser(user: User) {
    if (this.current?.user.id === user.id) this.set({ ...this.current, user });
  }

  reload() {
    this.current = JSON.parse(vault.get(KEY) ?? 'null') as SignedIn | null;
  }

  askToSignIn(resume?: () => void) {
    this.prompt ??= { resume };
  }

  closePrompt() {
    this.prompt = null;
  }

  /** Runs `action` now, or after the person has signed in. */
  whenSignedIn(action: () => void) {
    if (this.current) action();
    else this.askToSignIn(action);
  }
}

export const session = new Session();
