export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';
