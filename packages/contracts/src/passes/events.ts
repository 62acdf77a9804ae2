export interface PassEvents {
  /** Sent to the unit and to staff. `passId` is null when several passes changed together. */
  'pass.updated': { passId: string | null; groupId: string | null };
}
