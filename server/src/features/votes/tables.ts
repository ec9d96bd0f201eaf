export {};

declare module '../../infra/database/tables' {
  interface Tables {
    helpfulVotes: { reviewId: string; userId: string };
  }
}
