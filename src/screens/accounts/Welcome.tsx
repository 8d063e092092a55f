import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../parts/Button';
import { FaultNotice } from '../parts/FaultNotice';
import { GridPaper } from '../parts/GridPaper';
import { HouseDrawing } from '../parts/HouseDrawing';
import { Screen } from '../parts/Screen';
import { SecondaryText } from '../parts/text';
import { useTranslate } from '../use-records';
import { addDemoAccount } from './demo-account';

interface WelcomeProps {
  title: string;
  onAddServer: () => void;
  onBack?: () => void;
  actions?: ReactNode;
}

/** What a screen that needs an account shows while there is none. */
export function Welcome({ onAddServer, ...screen }: WelcomeProps): ReactElement {
  const t = useTranslate();
  const demo = useMutation({ mutationFn: () => addDemoAccount(t('app.accounts.demoName')) });
  return (
    <Screen
      {...screen}
      footer={
        <>
          <Button loading={demo.isPending} disabled={demo.isPending} onPress={() => demo.mutate()}>
            {t('app.accounts.tryDemo')}
          </Button>
          <Button mode="contained" onPress={onAddServer}>
            {t('app.accounts.add')}
          </Button>
        </>
      }
    >
      <GridPaper>
        <HouseDrawing />
      </GridPaper>
      <View style={styles.words}>
        <Text variant="titleLarge">{t('app.welcome.title')}</Text>
        <Text variant="bodyLarge">{t('app.welcome.text')}</Text>
        <SecondaryText>{t('app.welcome.privacy')}</SecondaryText>
      </View>
      {demo.error && <FaultNotice error={demo.error} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { gap: 12, paddingTop: 8 } });
