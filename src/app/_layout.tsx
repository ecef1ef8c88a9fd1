import { CrashedScreen } from '../shell/crash-screen';

export { CrashedApp as ErrorBoundary } from '../shell/crash-screen';
export { RootLayout as default } from '../shell/root-layout';
export const unstable_settings = { screenErrorBoundary: CrashedScreen };
