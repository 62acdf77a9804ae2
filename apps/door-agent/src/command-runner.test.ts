import { expect, test, vi } from 'vitest';
import { CommandRunner } from './command-runner';

function createRunner() {
  const clock = { uptimeMs: 10_000 };
  const sendPulse = vi.fn(async () => ({ status: 'opened' }));
  const runner = new CommandRunner({ sendPulse }, () => clock.uptimeMs);
  const command = {
    commandId: 'command',
    doorId: 'door',
    bootId: runner.getUptimeReport().bootId,
    expiresAtUptimeMs: 13_000,
  };
  return { clock, sendPulse, runner, command };
}

test.each([
  [10_000, 'opened', [['door', 3000]]],
  [12_999, 'opened', [['door', 1]]],
  [13_000, 'expired', []],
  [23_500, 'expired', []],
])('a command that arrives at uptime %i ms is %s', async (uptimeMs, status, expectedPulses) => {
  const { clock, sendPulse, runner, command } = createRunner();
  clock.uptimeMs = uptimeMs;

  expect(await runner.runCommand(command)).toMatchObject({ status });
  expect(sendPulse.mock.calls).toEqual(expectedPulses);
});

test("another boot's command is refused although its deadline is ahead", async () => {
  const { command } = createRunner();
  const { runner, sendPulse } = createRunner();

  expect(await runner.runCommand(command)).toEqual({ status: 'wrong_boot' });
  expect(sendPulse).not.toHaveBeenCalled();
});

test('a repeated commandId is answered from memory, and never pulses twice', async () => {
  const { clock, sendPulse, runner, command } = createRunner();
  const results = await Promise.all([runner.runCommand(command), runner.runCommand(command)]);

  for (const uptimeMs of [12_000, 20_000, 100_000]) {
    clock.uptimeMs = uptimeMs;
    runner.deleteOldResults();
    results.push(await runner.runCommand(command));
  }

  expect(results.map(({ status }) => status)).toEqual([
    'opened',
    'opened',
    'opened',
    'opened',
    'expired',
  ]);
  expect(sendPulse).toHaveBeenCalledOnce();
});
