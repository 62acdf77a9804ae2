import { API_BASE_PATH } from '@serambi/contracts/common';
import { waitForJobs } from '../../dev/api/job-control';
import { SAMPLE_AGENT, SAMPLE_DOORS } from '../../dev/sample/doors';
import { loadSample } from '../../dev/sample/index';
import { createHttpClient, getSuccessBody } from './http-client';
import { createPassInputs } from './pass-inputs';

/**
 * Loads the sample estate into a listening dev API. Returns what its people and devices hold
 * outside the database, which must still work on a restored or upgraded copy.
 */
export async function loadSampleWithManifest(context) {
  const owner = (await loadSample(context)).residents['Tan Wei Ling'];
  const { mainGate } = SAMPLE_DOORS;
  const client = createHttpClient((await context.application.getUrl()) + API_BASE_PATH, owner);
  const passInput = createPassInputs({ doors: { mainGate } }).buildPassInput();
  const { id, code, shortCode } = getSuccessBody(await client.post('/passes', passInput));
  await waitForJobs(context);
  return {
    createdAt: context.clock.now().toISOString(),
    secretKey: context.config.secretKey,
    owner: { name: owner.name, mobile: owner.mobile, refreshToken: owner.refreshToken },
    pass: { id, code, shortCode },
    door: { id: mainGate.id, readerToken: mainGate.reader.token },
    agent: { id: SAMPLE_AGENT.id, token: SAMPLE_AGENT.token },
  };
}
