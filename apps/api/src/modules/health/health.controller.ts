import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../../common/database/database';
import { ProblemError } from '../../common/errors/problem-error';
import { Endpoint } from '../../common/http/endpoint';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Endpoint({ actors: ['anonymous'], response: healthSchema })
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.pool.query('SELECT 1').catch(() => {
      throw new ProblemError('service_unavailable', 'Database is unreachable');
    });
    return { status: 'ok' };
  }
}
