import { ProcessChannel } from '@serambi/api/common/events/process-channel';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();

test('messages of any size from two processes at once reach the others whole and in order', async () => {
  const instances = [api, await api.startPeer(), await api.startPeer()];
  const [first, second, third] = instances.map(({ application }) => {
    const received = { first: [], second: [] };
    const sendText = application
      .get(ProcessChannel)
      .defineMessage('text', (sender, text) => received[sender].push(text));
    return { received, sendText };
  });
  const texts = [60_000, 1, 2000, 0, 20_000, 1].map((length) => '陈 "'.repeat(length));

  for (const text of texts) {
    first.sendText('first', text);
    second.sendText('second', text);
  }

  await expect.poll(() => third.received).toEqual({ first: texts, second: texts });
  await expect.poll(() => first.received).toEqual({ first: [], second: texts });
});
