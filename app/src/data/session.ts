import { makeAutoObservable, observableRef } from 'mobx';
import type { SignedIn, User } from '@rental/domain';
import { vault } from '../platform/vault';

const KEY = 'session';

const readStored = () => JSON.parse(vault.get(KEY) ?? 'null') as SignedIn | null;

class Session {
  current = readStored();
  /** Set while Sign in is wanted, with what to do once it succeeds. */
  prompt: { resume?: () => void } | null = null;

  constructor() {
    makeAutoObservable(this, { current: observableRef, prompt: observableRef });
    vault.watch(KEY, () => this.reload());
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
    this.current = readStored();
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
