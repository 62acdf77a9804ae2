export { PanelPage as default } from '../../features/panel/panel-page';

export const metadata = { title: 'Intercom', appleWebApp: { capable: true } };
