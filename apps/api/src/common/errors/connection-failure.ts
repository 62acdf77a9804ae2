import pg from 'pg';

/** Connection exceptions, too many connections, a database that admits none, and a shutdown. */
const SQL_STATE_PATTERN = /^(0800.|53300|55000|57P0.)$/;
const SYSTEM_CODE_PATTERN =
  /^(ECONN(REFUSED|RESET|ABORTED)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** pg gives these errors no code. */
const PG_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Tests whether the database or the file store was unreachable, so that a retry can succeed. */
export function isConnectionFailure(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  if (error instanceof pg.DatabaseError) return SQL_STATE_PATTERN.test(code);
  return (
    syscall === 'connect' ||
    SYSTEM_CODE_PATTERN.test(code) ||
    PG_MESSAGE_PATTERN.test(error.message) ||
    isConnectionFailure(error.cause)
  );
}
