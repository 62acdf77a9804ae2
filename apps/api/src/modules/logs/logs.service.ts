import { Readable } from 'node:stream';
import { Injectable, StreamableFile } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  LOG_LAYOUTS,
  type LogEntry,
  type LogFilter,
  type LogName,
  type LogQuery,
} from '@serambi/contracts/logs';
import type { StaffActor } from '../../common/access/actor';
import { AuditLog } from '../../common/audit/audit-log';
import { Database } from '../../common/database/database';
import { type CursorPosition, encodeCursor } from '../../common/pagination/cursor';
import { buildPage, PAGE_ROW_COUNT } from '../../common/pagination/keyset';
import { Clock, Logger } from '../../ports';
import { encodeLogCsv, formatCsvTime } from './log-csv';
import { logSources } from './log-sources';
import { buildLogStatement } from './log-statement';

const EXPORT_BATCH_SIZE = 2000;

function getPosition({ at, id }: LogEntry): CursorPosition {
  return { at: new Date(at), id };
}

@Injectable()
export class LogsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly auditLog: AuditLog,
    private readonly logger: Logger,
  ) {}

  async listEntries(manager: StaffActor, name: LogName, query: LogQuery): Promise<Page<LogEntry>> {
    const rows = await this.selectRows(manager, name, query, PAGE_ROW_COUNT);
    return buildPage(rows, getPosition, (row) => ({ ...row, at: new Date(row.at).toISOString() }));
  }

  async exportEntries(
    manager: StaffActor,
    name: LogName,
    filter: LogFilter,
  ): Promise<StreamableFile> {
    const { title, columns } = LOG_LAYOUTS[name];
    const description = `Exported the ${title.toLowerCase()}`;
    await this.database.runTransaction((tx) =>
      this.auditLog.recordAction(tx, manager, { action: 'log.exported', description }),
    );
    const chunks = encodeLogCsv(columns, this.readBatches(manager, name, filter));
    const stream = Readable.from(chunks, { objectMode: false });
    stream.on('error', (error) => this.logger.error({ error, log: name }, 'Log export failed'));
    const date = formatCsvTime(this.clock.now()).slice(0, 10);
    return new StreamableFile(stream, {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="${title} ${date}.csv"`,
    });
  }

  /** Each batch is its own statement, so a slow download holds no database connection. */
  private async *readBatches(
    manager: StaffActor,
    name: LogName,
    filter: LogFilter,
  ): AsyncGenerator<LogEntry[]> {
    let cursor: string | undefined;
    do {
      const rows = await this.selectRows(manager, name, { ...filter, cursor }, EXPORT_BATCH_SIZE);
      yield rows;
      const lastRow = rows[EXPORT_BATCH_SIZE - 1];
      cursor = lastRow && encodeCursor(getPosition(lastRow));
    } while (cursor);
  }

  /** A row's `at` is in PostgreSQL's text format. */
  private async selectRows(
    { estateId }: StaffActor,
    name: LogName,
    query: LogQuery,
    limit: number,
  ): Promise<LogEntry[]> {
    const selection = { ...query, estateId, limit, now: this.clock.now() };
    const { rows } = await this.database.db.execute<LogEntry>(
      buildLogStatement(logSources[name], selection),
    );
    return rows;
  }
}
