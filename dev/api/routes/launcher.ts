import { resolve } from 'node:path';
import { units } from '@serambi/api/modules/estates/estates.tables';
import { PassCredentials } from '@serambi/api/modules/passes/pass-credentials';
import { passes } from '@serambi/api/modules/passes/passes.tables';
import { formatUnitLabel } from '@serambi/contracts/estates';
import { desc, eq } from 'drizzle-orm';
import { execa } from 'execa';
import type { FastifyInstance } from 'fastify';
import serveDirectory from 'sirv';
import { ROOT_DIRECTORY } from '../../common/paths';
import { SAMPLE_DOORS, SAMPLE_PANEL } from '../../sample/doors';
import { SAMPLE_ESTATE_ID } from '../../sample/estate';
import type { DevContext } from '../dev-context';
import type { LauncherSettings, ScannablePass } from './launcher-types';

const LAUNCHER_DIRECTORY = resolve(ROOT_DIRECTORY, 'dev/launcher');
const MAX_PASS_COUNT = 60;

async function listScannablePasses({ db, application }: DevContext): Promise<ScannablePass[]> {
  const rows = await db
    .select({ pass: passes, unit: units })
    .from(passes)
    .innerJoin(units, eq(units.id, passes.unitId))
    .where(eq(passes.estateId, SAMPLE_ESTATE_ID))
    .orderBy(desc(passes.createdAt), passes.id)
    .limit(MAX_PASS_COUNT);
  return rows.map(({ pass, unit }) => ({
    id: pass.id,
    visitorName: pass.visitorName,
    unitLabel: formatUnitLabel(unit),
    ...application.get(PassCredentials).decryptCredentials(pass),
  }));
}

/** Serves the launcher page, which is built on its first request, and the data that only it uses. */
export function registerLauncherRoutes(context: DevContext, previewUrl: string | null): void {
  const server: FastifyInstance = context.application.getHttpAdapter().getInstance();
  const serveFile = serveDirectory(resolve(LAUNCHER_DIRECTORY, 'dist'), { dev: true });
  let build: Promise<unknown> | undefined;

  for (const path of ['/dev', '/dev/', '/dev/assets/*']) {
    server.get(path, async (request, reply) => {
      build ??= execa({
        cwd: LAUNCHER_DIRECTORY,
        preferLocal: true,
      })`vite build --configLoader runner`;
      await build;
      serveFile(request.raw, reply.hijack().raw);
    });
  }

  const settings: LauncherSettings = {
    estateId: SAMPLE_ESTATE_ID,
    previewUrl,
    panelToken: SAMPLE_PANEL.token,
    readers: Object.values(SAMPLE_DOORS).map(({ name, reader }) => ({
      doorName: name,
      token: reader.token,
    })),
  };
  server.get('/dev/settings', async () => settings);
  server.get('/dev/passes', async () => ({ items: await listScannablePasses(context) }));
}
