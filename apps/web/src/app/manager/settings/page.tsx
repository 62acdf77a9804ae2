export { SettingsPage as default } from '../../../features/settings/settings-page';

export const metadata = { title: 'Settings' };
