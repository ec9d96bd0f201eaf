export {};

declare module '../../infra/database/tables' {
  interface Tables {
    hiddenReviews: { reviewId: string; userId: string };
  }
}
