import type { ReactElement } from 'react';
import { Row, RowText } from './Row';

interface CheckRowProps {
  title: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckRow({ title, hint, value, onChange }: CheckRowProps): ReactElement {
  return (
    <Row
      role="checkbox"
      aria-checked={value}
      icon={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      onPress={() => onChange(!value)}
    >
      <RowText title={title} hint={hint} />
    </Row>
  );
}
