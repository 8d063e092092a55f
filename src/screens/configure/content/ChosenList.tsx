import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardsContent, type Content } from '@/storage/content';
import { freshOrStored } from '@/widget/choices';
import { contentLabels } from '@/widget/content-choices';
import { storedHome } from '@/widget/environment';
import { IconAction } from '../../parts/IconAction';
import { Panel } from '../../parts/Panel';
import { Row, RowText } from '../../parts/Row';
import { sizes } from '../../theme';
import { useTranslate } from '../../use-records';
import type { WidgetDraft } from '../use-widget-draft';

interface ChosenListProps {
  draft: WidgetDraft;
  content: Content;
  onChoose: () => void;
}

/** The chosen cards or devices, to be put in order. */
export function ChosenList({ draft, content, onChoose }: ChosenListProps): ReactElement {
  const t = useTranslate();
  const { account, config } = draft;
  const { data: labels } = useQuery({
    queryKey: ['labels', account.id, content.kind === 'cards' ? content.id : content.entityIds],
    queryFn: () => freshOrStored(account, (home) => contentLabels(config, home)),
    initialData: () => contentLabels(config, storedHome(account.id)),
  });
  const places = labels.map((_, at) => at);
  const arrange = (order: number[]): void => draft.chooseContent(inOrder(content, order));
  const swapWithNext = (at: number): void =>
    arrange(places.map((each) => (each === at ? at + 1 : each === at + 1 ? at : each)));
  return (
    <Panel>
      {labels.map(({ name, place }, at) => (
        <View key={at} role="listitem" style={styles.row}>
          <View style={styles.names}>
            <RowText title={name} hint={place} />
          </View>
          {labels.length > 1 && (
            <>
              <IconAction
                icon="arrow-up"
                label={t('app.content.up', { name })}
                disabled={at === 0}
                onPress={() => swapWithNext(at - 1)}
              />
              <IconAction
                icon="arrow-down"
                label={t('app.content.down', { name })}
                disabled={at === labels.length - 1}
                onPress={() => swapWithNext(at)}
              />
            </>
          )}
          <IconAction
            icon="close"
            label={t('app.content.remove', { name })}
            onPress={() => arrange(places.filter((each) => each !== at))}
          />
        </View>
      ))}
      <Row icon="plus" onPress={onChoose}>
        <RowText title={t(`app.content.choose.${content.kind}`)} />
      </Row>
    </Panel>
  );
}

function inOrder(content: Content, order: number[]): Content {
  const from = <Item,>(items: Item[]): Item[] => order.flatMap((at) => items[at] ?? []);
  return content.kind === 'cards'
    ? cardsContent(from(content.cards))
    : { ...content, entityIds: from(content.entityIds) };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.row, paddingStart: sizes.margin },
  names: { flex: 1, paddingVertical: 6 },
});
