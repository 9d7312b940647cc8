import type { RejectedEdit } from './schemas';

/** Refuses one edit. The push reports it in `rejectedEdits` and continues with the next edit. */
export class EditRejection extends Error {
  override readonly name = 'EditRejection';

  constructor(
    readonly code: RejectedEdit['code'],
    message: string,
  ) {
    super(message);
  }
}
