export {};

declare module '../../infra/database/tables' {
  interface Tables {
    textFingerprints: { fingerprint: number; reviewId: string };
    ringMembers: { reviewId: string; ringId: string };
  }
}
