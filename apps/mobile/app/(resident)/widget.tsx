export { WidgetSetupScreen as default } from '../../src/features/widgets/widget-setup-screen';
