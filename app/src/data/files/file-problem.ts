/** What the device finds wrong with a file, where the server has no code for it. */
export class FileProblem extends Error {
  constructor(
    readonly code: 'heic_unsupported' | 'too_big_to_open' | 'not_stored' | 'missing' | 'timed_out',
  ) {
    super(code);
  }
}
