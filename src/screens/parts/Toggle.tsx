import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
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
  const mark = (
    <Direction aria-hidden pointerEvents="none" {...{ inert: true }}>
      <Switch value={value} />
    </Direction>
  );
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={mark}>
      <RowText title={label} hint={hint} />
    </Row>
  );
}
