export { GuardhouseLayout as default } from '../../features/shell/guardhouse-layout';
