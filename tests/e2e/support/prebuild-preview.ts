// Builds the phone preview at low priority, beside the fault tests, which often wait for timeouts.
import { constants, setPriority } from 'node:os';
import { buildIfChanged } from './client-builds';

setPriority(constants.priority.PRIORITY_LOW);
await buildIfChanged('app');
