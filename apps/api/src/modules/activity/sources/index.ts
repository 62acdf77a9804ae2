import type { ActivitySource } from '../activity-source';
import { doorSource, passSource } from './access-events';
import { callSource } from './calls';
import { guardLogSource } from './guard-logs';

export const activitySources: ActivitySource[] = [
  doorSource,
  passSource,
  callSource,
  guardLogSource,
];
