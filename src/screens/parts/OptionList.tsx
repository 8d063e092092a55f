import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Text } from 'react-native-paper';
import { sizes, usePalette } from '../theme';
import { Row } from './Row';
import { Fact, SecondaryText } from './text';

/** Half a row shows that there are more. */
const ABOVE_CHOSEN = 3.5 * sizes.row;

export interface Option<Value> {
  value: Value;
  label: string;
  /** A machine fact that tells apart options of the same name. */
  fact?: string;
  /** A sentence, for an option whose name does not say enough. */
  hint?: string;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value;
  onPick: (value: Value) => void;
}

/** It opens at the chosen option. */
export function OptionList<Value>({ options, value, onPick }: OptionListProps<Value>): ReactElement {
  const { rule } = usePalette();
  const list = useRef<ScrollView>(null);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.y > ABOVE_CHOSEN) list.current?.scrollTo({ y: layout.y - ABOVE_CHOSEN, animated: false });
  }

  return (
    <ScrollView ref={list} role="radiogroup" style={[styles.list, { borderColor: rule }]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <View key={String(option.value)} onLayout={isChosen ? reveal : undefined}>
            <Row
              role="radio"
              aria-checked={isChosen}
              icon={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
              onPress={() => onPick(option.value)}
            >
              <Text variant="bodyLarge">{option.label}</Text>
              {option.hint ? <SecondaryText>{option.hint}</SecondaryText> : null}
              {option.fact ? <Fact>{option.fact}</Fact> : null}
            </Row>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 8, marginBottom: 8, borderTopWidth: 1, borderBottomWidth: 1 },
});
