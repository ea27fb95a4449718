export { RootLayout as default } from '../navigation/root-layout';
export { ErrorScreen as ErrorBoundary } from '../navigation/error-screen';
