import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import { findChosenCard } from '@/dashboard/chosen/chosen-cards';
import { loadDashboard } from '@/dashboard/load-dashboard';
import type { ChosenCard } from '@/storage/content';
import type { WidgetConfig } from '@/storage/widget-configs';
import { environmentOf, storedHome } from '@/widget/environment';
import { offerId, type Offer } from '@/widget/view-sheets';
import { Button } from '../../parts/Button';
import { CheckRow } from '../../parts/CheckRow';
import { FaultNotice } from '../../parts/FaultNotice';
import { Loading } from '../../parts/Loading';
import { Panel } from '../../parts/Panel';
import { Section } from '../../parts/Section';
import { SecondaryText } from '../../parts/text';
import { sizes, usePalette } from '../../theme';
import { useTranslate } from '../../use-records';
import type { WidgetDraft } from '../use-widget-draft';
import { ViewChoiceRow } from '../WidgetChoices';
import { PickerScreen } from './PickerScreen';
import { SheetPicture } from './SheetPicture';
import { usePicks } from './use-picks';
import { useViewSheets } from './use-view-sheets';

type Remember = Offer['remember'];

interface CardPickerProps {
  draft: WidgetDraft;
  cards: ChosenCard[];
  onDone: (cards: ChosenCard[]) => void;
}

export function CardPicker({ draft, cards, onDone }: CardPickerProps): ReactElement {
  const t = useTranslate();
  const { config, views } = draft;
  const [before] = useState(() => placesOf(cards, config));
  // Remembering a card reads the whole dashboard, so it waits for Done.
  const [picks, toggle] = usePicks<Remember>(() => before.map(({ id, card }) => [id, () => card]));
  const [turnedTo, turnTo] = useState(before.find(({ view }) => view)?.view ?? draft.viewKey);
  const view = turnedTo ?? views.data?.[0]?.key;
  const [width, setWidth] = useState(0);
  return (
    <PickerScreen
      title={t('app.content.choose.cards')}
      count={picks.size}
      onDone={() => onDone([...picks.values()].map((remember) => remember()))}
    >
      <Panel>
        <ViewChoiceRow views={views} value={view} onChange={turnTo} />
      </Panel>
      {views.isPending && <Loading />}
      {views.error && (
        <FaultNotice error={views.error}>
          <Button onPress={() => void views.refetch()}>{t('app.retry')}</Button>
        </FaultNotice>
      )}
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      >
        {view !== undefined && width > 0 && (
          <Sheets
            key={view}
            config={config}
            view={view}
            width={width}
            ticked={[...picks.keys()]}
            onToggle={({ id, remember }) => toggle(id, remember)}
          />
        )}
      </View>
    </PickerScreen>
  );
}

/** A card that is not found stays chosen, under an id that no offer has. */
function placesOf(
  cards: ChosenCard[],
  { accountId, dashboardPath }: WidgetConfig,
): { id: string; view?: string; card: ChosenCard }[] {
  const env = environmentOf(storedHome(accountId));
  const dashboard = loadDashboard(env, dashboardPath);
  return cards.map((card, at) => {
    const found = typeof dashboard === 'string' ? undefined : findChosenCard(card, dashboard, env);
    return { id: found?.shown ? offerId(found) : String(at), view: found?.stored.view.key, card };
  });
}

interface SheetsProps {
  config: WidgetConfig;
  view: string;
  width: number;
  ticked: string[];
  onToggle: (offer: Offer) => void;
}

function Sheets({ config, view, width, ticked, onToggle }: SheetsProps): ReactElement {
  const t = useTranslate();
  const { rule } = usePalette();
  const [page, setPage] = useState(1);
  const drawn = useViewSheets(config, view, width - 2, page);
  const onViewable = useCallback(({ changed }: { changed: ViewToken[] }) => {
    const arrived = changed.find(({ isViewable }) => isViewable);
    if (arrived) setPage((arrived.index ?? 0) + 1);
  }, []);
  if (!drawn) return <Loading />;
  const { sheets, hidden } = drawn;
  return (
    <FlatList
      data={sheets}
      extraData={ticked}
      renderItem={({ item }) => (
        <View style={[styles.sheet, { borderColor: rule }]}>
          <SheetPicture sheet={item()} ticked={ticked} onToggle={onToggle} />
        </View>
      )}
      onViewableItemsChanged={onViewable}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={3}
      ListHeaderComponent={
        <SecondaryText>
          {t(sheets.length + hidden.length > 0 ? 'app.content.tickCards' : 'widget.emptyView')}
        </SecondaryText>
      }
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        hidden.length > 0 ? (
          <Section label={t('app.content.hiddenNow')}>
            <Panel>
              {hidden.map((offer) => (
                <CheckRow
                  key={offer.id}
                  title={offer.name}
                  value={ticked.includes(offer.id)}
                  onChange={() => onToggle(offer)}
                />
              ))}
            </Panel>
          </Section>
        ) : undefined
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderLeftWidth: 1, borderRightWidth: 1 },
  header: { paddingBottom: 8 },
  footer: { paddingTop: sizes.margin },
});
