export interface EstateEvents {
  /** The estate's name, features or contacts changed. Sent to its residents and staff. */
  'estate.updated': { estateId: string };
}
