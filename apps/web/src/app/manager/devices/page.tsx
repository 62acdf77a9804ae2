export { DevicesPage as default } from '../../../features/doors/devices/devices-page';

export const metadata = { title: 'Devices' };
