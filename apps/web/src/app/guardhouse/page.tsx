export { GuardhousePage as default } from '../../features/guardhouse/guardhouse-page';

export const metadata = { title: 'Guardhouse' };
