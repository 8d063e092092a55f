import { RobotoMono_400Regular } from '@expo-google-fonts/roboto-mono/400Regular';
import { RobotoMono_500Medium } from '@expo-google-fonts/roboto-mono/500Medium';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createLocale } from '@/i18n/locale';
import { useIsDark } from '@/platform/color-scheme';
import { readDevice } from '@/platform/device';
import { currentLocale } from '@/widget/environment';
import { Direction } from '../parts/Direction';
import { PressGuard } from '../parts/PressGuard';
import { themeOf } from '../theme';
import { useRecords } from '../use-records';
import { NewerDataMessage } from './NewerDataMessage';
import { isStorageNewer } from './storage-check';
import { useInFront } from './use-in-front';

// A home server can be reached with no internet. Retries are the owner's, as each refusal counts towards a ban.
const requests = { networkMode: 'always', retry: false, gcTime: 0 } as const;
const queryClient = new QueryClient({
  defaultOptions: { queries: { ...requests, refetchOnWindowFocus: false }, mutations: requests },
});

const fonts = { Roboto_400Regular, Roboto_500Medium, RobotoMono_400Regular, RobotoMono_500Medium };

interface ProvidersProps {
  /** The browser's home screen is shown, behind which the app counts as closed. */
  isLauncher?: boolean;
  children: ReactNode;
}

/** What every screen needs, in the app and in the launcher's configuration Activity. */
export function Providers({ isLauncher, children }: ProvidersProps): ReactElement {
  const dark = useIsDark();
  const [fontsLoaded, fontError] = useFonts(fonts);
  const isNewer = isStorageNewer();
  const { t, tag, rightToLeft } = useRecords(() =>
    isNewer ? createLocale('system', readDevice()) : currentLocale(),
  );
  const theme = useMemo(() => themeOf(dark, rightToLeft), [dark, rightToLeft]);
  useInFront(!isNewer && !isLauncher);
  return (
    <QueryClientProvider client={queryClient}>
      <PressGuard>
        <Direction rightToLeft={rightToLeft} style={StyleSheet.absoluteFill} {...{ lang: tag }}>
          <PaperProvider theme={theme}>
            <StatusBar style={dark ? 'light' : 'dark'} />
            {(fontsLoaded || fontError) && (isNewer ? <NewerDataMessage t={t} /> : children)}
          </PaperProvider>
        </Direction>
      </PressGuard>
    </QueryClientProvider>
  );
}
