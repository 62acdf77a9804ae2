import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Database, type Executor } from '../../common/database/database';
import { type Job, JobQueue } from '../../common/jobs/job-queue';
import { Config } from '../../config';
import { MailSender } from '../../ports';
import { estates } from '../estates/estates.tables';
import { buildManagerFilter, staffAccounts } from './staff.tables';

/** The job queue stores it, so it names no resident or visitor. */
interface StaffMail {
  subject: string;
  text: string;
  /** The console page that the mail links to. */
  path: string;
}

/** Enqueues one job for each recipient, so that a retry mails nobody twice. */
@Injectable()
export class StaffMailer {
  private readonly sendJob: Job<{ staffId: string; mail: StaffMail }>;

  constructor({ db }: Database, config: Config, jobQueue: JobQueue, mailSender: MailSender) {
    this.sendJob = jobQueue.defineJob('staff:send-mail', async ({ staffId, mail }) => {
      const [recipient] = await db
        .select({ email: staffAccounts.email, estateName: estates.name })
        .from(staffAccounts)
        .innerJoin(estates, eq(estates.id, staffAccounts.estateId))
        .where(and(eq(staffAccounts.id, staffId), isNull(staffAccounts.removedAt)));
      if (!recipient) return;
      await mailSender.sendMail({
        to: recipient.email,
        subject: `${recipient.estateName}: ${mail.subject}`,
        text: `${mail.text}\n\n${config.publicUrl}${mail.path}`,
      });
    });
  }

  mailStaffMember(executor: Executor, staffId: string, mail: StaffMail): Promise<void> {
    return this.sendJob.enqueue(executor, { staffId, mail });
  }

  async mailManagers(executor: Executor, estateId: string, mail: StaffMail): Promise<void> {
    const payload = sql`json_build_object('staffId', ${staffAccounts.id}, 'mail', ${JSON.stringify(mail)}::json)`;
    await executor
      .select({ jobId: this.sendJob.buildEnqueueSql(payload) })
      .from(staffAccounts)
      .where(buildManagerFilter(estateId));
  }
}
