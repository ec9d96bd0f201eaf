import type { Generated } from 'kysely';
import type { Locale, Role } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    people: {
      id: Generated<string>;
      mailboxHash: string | null;
      secretId: string | null;
      leftAt: Timestamp | null;
    };
    users: {
      id: Generated<string>;
      personId: string;
      email: string | null;
      displayName: string;
      role: Generated<Role>;
      locale: Locale;
      pushToken: string | null;
      createdAt: Timestamp;
      rulesVersion: number | null;
      rulesAcceptedAt: Timestamp | null;
      deletedAt: Timestamp | null;
    };
    appleAccounts: { subject: string; userId: string; refreshToken: string };
    appleRevocations: { refreshToken: string };
    signInCodes: {
      id: Generated<string>;
      emailHash: string;
      mailboxHash: string;
      networkHash: string;
      codeHash: string;
      length: number;
      locale: Locale;
      pastCap: boolean;
      guessedFrom: Generated<string[]>;
      createdAt: Timestamp;
      expiresAt: Timestamp;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      lastUsedHash: string | null;
      lastUsedAt: Timestamp;
    };
    refreshTokens: {
      hash: string;
      sessionId: string;
      parentHash: string | null;
      createdAt: Timestamp;
    };
  }
}
