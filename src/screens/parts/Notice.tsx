import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme';
import { Panel } from './Panel';
import { StateMark, type Tone } from './StateMark';

interface NoticeProps {
  tone: Tone;
  title: string;
  children?: ReactNode;
}

/** How something turned out, and what to do next. */
export function Notice({ tone, title, children }: NoticeProps): ReactElement {
  return (
    <Panel>
      <View role="alert" aria-live="polite" style={styles.notice}>
        <StateMark tone={tone}>{title}</StateMark>
        {children}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ notice: { padding: sizes.margin, gap: 8 } });
