import { Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Providers } from '@/screens/roots/Providers';

export { ErrorBoundary } from 'expo-router';

export default function Layout(): ReactElement {
  return (
    <Providers isLauncher={usePathname() === '/home-screen'}>
      <Stack screenOptions={{ headerShown: false }} />
    </Providers>
  );
}
