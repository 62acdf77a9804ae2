import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import fastifyMultipart from '@fastify/multipart';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { API_BASE_PATH } from '@serambi/contracts/common';
import { createApplicationModule } from './application.module';
import { refuseInvalidUrl } from './common/errors/problem.filter';
import { registerResponseHooks } from './common/http/response-hooks';
import type { Config } from './config';
import { normalizeVisitorUrl } from './modules/passes/visitor-page/normalize-url';
import type { Adapters } from './ports';

const MAX_JSON_BODY_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
/** Longer than Caddy's 2 minutes: a POST sent as the server closes the connection is lost. */
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

/** Builds the server for a migrated database. The caller listens and closes. */
export async function createApplication(
  config: Config,
  adapters: Adapters,
): Promise<NestFastifyApplication> {
  const httpAdapter = new FastifyAdapter({
    rewriteUrl: ({ url = '/' }) => normalizeVisitorUrl(url),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: refuseInvalidUrl,
    genReqId: () => randomUUID(),
  });
  const application = await NestFactory.create<NestFastifyApplication>(
    createApplicationModule(config, adapters),
    httpAdapter,
    // Connections are closed after RequestDrain: a sleeping phone never confirms a socket's close.
    { logger: false, abortOnError: false, forceCloseConnections: true },
  );
  application.setGlobalPrefix(API_BASE_PATH, { exclude: ['p/*path'] });
  await application.register(fastifyMultipart);
  registerResponseHooks(httpAdapter.getInstance(), adapters);
  return application;
}
