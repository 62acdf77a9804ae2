import { AGENT_NAMESPACE } from '@serambi/contracts/doors';
import { waitForAgent } from '../../../dev/fixtures/door-agent';
import { connectSocket } from '../support/socket-client';

/** Connects as a door agent whose heartbeats and acknowledgements the test sends itself. */
export async function connectScriptedAgent(api, { id, token }, { uptimeMs = 0 } = {}) {
  const bootId = crypto.randomUUID();
  const connection = await connectSocket(api.url + AGENT_NAMESPACE, token, { bootId, uptimeMs });
  await waitForAgent(api, id);
  const sendAck = ({ commandId }, status = 'opened') =>
    connection.socket.emit('door.ack', { commandId, status });
  const sendHeartbeat = (uptimeMs) =>
    connection.socket.emitWithAck('agent.heartbeat', { bootId, uptimeMs });
  return { ...connection, bootId, sendAck, sendHeartbeat };
}
