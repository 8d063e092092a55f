import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useLocale } from '../use-records';
import { Direction } from './Direction';
import { Row, RowText } from './Row';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactElement {
  const { rightToLeft } = useLocale();
  // Mirrored as a picture, since the browser's switch puts its thumb off the track from right to left.
  const mark = (
    <Direction aria-hidden pointerEvents="none" style={rightToLeft && styles.mirrored} {...{ inert: true }}>
      <Switch value={value} />
    </Direction>
  );
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={mark}>
      <RowText title={label} hint={hint} />
    </Row>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
