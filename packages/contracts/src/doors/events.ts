export interface DoorEvents {
  /** A door, its status, its grants or its devices changed. Sent to the estate and its staff. */
  'doors.updated': Record<string, never>;
  /** An access event received its result. Sent to its unit and to the estate's managers. */
  'access.recorded': { eventId: string };
}
