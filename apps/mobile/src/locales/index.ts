import { en } from './en';
import { ms } from './ms';
import { zh } from './zh';

export const resources = { en, zh, ms };

export type Namespace = keyof typeof en;
export const namespaces = Object.keys(en) as Namespace[];
