import { RobotoMono_400Regular } from '@expo-google-fonts/roboto-mono/400Regular';
import { RobotoMono_500Medium } from '@expo-google-fonts/roboto-mono/500Medium';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useIsDark } from '@/platform/color-scheme';
import { darkTheme, lightTheme } from '../theme';

// A home server can be reached with no internet. Retries are the owner's, as each refusal counts towards a ban.
const requests = { networkMode: 'always', retry: false, gcTime: 0 } as const;
const queryClient = new QueryClient({
  defaultOptions: { queries: { ...requests, refetchOnWindowFocus: false }, mutations: requests },
});

const fonts = { Roboto_400Regular, Roboto_500Medium, RobotoMono_400Regular, RobotoMono_500Medium };

/** What every screen needs, in the app and in the launcher's configuration Activity. */
export function Providers({ children }: { children: ReactNode }): ReactElement {
  const dark = useIsDark();
  const [fontsLoaded, fontError] = useFonts(fonts);
  return (
    <QueryClientProvider client={queryClient}>
      <PaperProvider theme={dark ? darkTheme : lightTheme}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {(fontsLoaded || fontError) && children}
      </PaperProvider>
    </QueryClientProvider>
  );
}
