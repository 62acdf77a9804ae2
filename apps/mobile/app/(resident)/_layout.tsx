export { ResidentLayout as default } from '../../src/features/navigation/resident-layout';

export const unstable_settings = { anchor: '(tabs)' };
