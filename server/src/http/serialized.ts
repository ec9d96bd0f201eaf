/** A reply that is already JSON, and so skips the serializer and its check of the fields. */
export class Serialized {
  constructor(readonly json: string) {}
}
