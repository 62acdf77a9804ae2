import { execa } from 'execa';

/** The tests run the production bundles of the server and the door agent. */
export default async function buildServer() {
  await execa`npm run build:server`;
}
