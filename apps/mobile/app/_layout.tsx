export { RootErrorBoundary as ErrorBoundary } from '../src/features/navigation/failure-screens';
export { RootLayout as default } from '../src/features/navigation/root-layout';
