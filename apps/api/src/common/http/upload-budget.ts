import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream';
import { MEGABYTE } from '@serambi/contracts/files';
import { ProblemError } from '../errors/problem-error';

const MAX_ACTOR_MEGABYTES = 64;
const MAX_PROCESS_MEGABYTES = 320;
const RETRY_AFTER_SECONDS = 5;

interface Reservation {
  actorId: string | undefined;
  byteCount: number;
}

const reservations = new Set<Reservation>();

function checkBudget(uploads: Reservation[], limit: number): void {
  if (uploads.reduce((total, { byteCount }) => total + byteCount, 0) <= limit * MEGABYTE) return;
  throw new ProblemError('rate_limited', `Uploads in progress must total at most ${limit} MB`, {
    limit,
    retryAfterSeconds: RETRY_AFTER_SECONDS,
  });
}

/** Bounds the memory that uploads hold. A reservation lasts until its response ends or aborts. */
export function reserveUploadMemory(reservation: Reservation, response: ServerResponse): void {
  const uploads = [...reservations, reservation];
  const ownUploads = uploads.filter(({ actorId }) => actorId === reservation.actorId);
  checkBudget(ownUploads, MAX_ACTOR_MEGABYTES);
  checkBudget(uploads, MAX_PROCESS_MEGABYTES);
  reservations.add(reservation);
  // A response that is queued behind another on its connection does not report an abort.
  const socket = response.req.socket.once('close', releaseReservation);
  if (socket.destroyed) releaseReservation();
  finished(response, releaseReservation);
  function releaseReservation(): void {
    reservations.delete(reservation);
    socket.off('close', releaseReservation);
  }
}
