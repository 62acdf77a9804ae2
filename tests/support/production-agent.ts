import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { startAgentBundle } from './agent-bundle';

/** A network relay on loopback. A pulse of `heldDoorId` is answered only by its `sendResponse`. */
async function startRelay() {
  const pulses = [];
  const server = createServer((request, response) => {
    const doorId = request.url.slice(1);
    pulses.push({ doorId, atMs: Date.now(), sendResponse: () => response.end() });
    if (doorId !== relay.heldDoorId) response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const relay = {
    url: `http://127.0.0.1:${server.address().port}`,
    heldDoorId: null,
    listPulses: (door) => pulses.filter((pulse) => pulse.doorId === door.id),
  };
  return relay;
}

/** Runs the built door agent for the current test, from a directory without node_modules. */
export async function startProductionAgent(serverUrl, { agent, doors }) {
  const relay = await startRelay();
  const config = {
    serverUrl,
    token: agent.token,
    doors: Object.values(doors).map(({ id }) => ({
      id,
      relay: { type: 'http', url: `${relay.url}/${id}` },
    })),
  };

  const logLines = [];
  await startAgentBundle(JSON.stringify(config), onTestFinished, {
    *stdout(line) {
      logLines.push(line);
      yield line;
    },
  });
  const listCommands = () =>
    logLines.map((line) => JSON.parse(line)).filter((entry) => entry.commandId);
  return { relay, logLines, listCommands };
}
