import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Icon } from 'react-native-paper';
import { usePalette } from '../theme';
import { useTranslate } from '../use-records';
import { Button } from './Button';
import { Detail } from './Detail';
import { Dialog } from './Dialog';
import { OptionList, type Option } from './OptionList';
import { Row } from './Row';

interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  loading?: boolean;
}

/** A row that shows the chosen option and opens the list of all. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
  loading,
}: ChoiceProps<Value>): ReactElement {
  const t = useTranslate();
  const { ink } = usePalette();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = options.find((option) => option.value === value)?.label;
  const shown = chosen ?? (loading ? t('app.loading') : options.length > 0 ? t('app.choose') : t('app.none'));
  return (
    <>
      <Row
        aria-label={t('app.choice', { label, value: shown })}
        disabled={options.length === 0}
        onPress={() => setOpen(true)}
        trailing={
          loading ? <ActivityIndicator size={20} /> : <Icon source="menu-down" size={24} color={ink} />
        }
      >
        <Detail label={label} variant="bodyLarge">
          {shown}
        </Detail>
      </Row>
      {isOpen && (
        <Dialog
          title={label}
          onDismiss={close}
          buttons={
            <Button mode="text" onPress={close}>
              {t('app.cancel')}
            </Button>
          }
        >
          <OptionList
            options={options}
            value={value}
            onPick={(picked) => {
              close();
              if (picked !== value) onChange(picked);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
