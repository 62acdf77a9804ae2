import { readFile } from 'node:fs/promises';
import { uptime } from 'node:os';
import { pino } from 'pino';
import { HttpDoorRelay } from './adapters/http-door-relay';
import { parseAgentConfig } from './config';
import { startDoorAgent } from './start-door-agent';

const configPath = process.argv[2] ?? 'door-agent.json';
const config = await readFile(configPath)
  .then(parseAgentConfig)
  .catch((error: Error) => {
    console.error(`Cannot load the configuration file ${configPath}:\n${error.message}`);
    return process.exit(1);
  });

const agent = startDoorAgent(config, {
  relay: new HttpDoorRelay(config.doors),
  // Unlike performance.now(), the system's uptime keeps counting while the computer is suspended.
  getUptimeMs: () => uptime() * 1000,
  logger: pino(),
});
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, agent.stop);
