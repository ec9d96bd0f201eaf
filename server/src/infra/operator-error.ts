/** A fault that the operator can fix. The command prints its message without a stack. */
export class OperatorError extends Error {}

export const wrongFolder = (finding: string) =>
  new OperatorError(
    `${finding} Run this in the server's folder: .env and a relative DATA_DIR are read from there.`,
  );
