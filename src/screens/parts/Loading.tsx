import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTranslate } from '../use-records';

export function Loading(): ReactElement {
  return <ActivityIndicator aria-label={useTranslate()('app.loading')} style={styles.loading} />;
}

const styles = StyleSheet.create({ loading: { padding: 48 } });
