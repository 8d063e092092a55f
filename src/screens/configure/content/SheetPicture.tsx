import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { formatNumber } from '@/i18n/format';
import { TreePreview } from '@/platform/TreePreview';
import type { Offer, Sheet } from '@/widget/view-sheets';
import { Direction } from '../../parts/Direction';
import { FaultNotice } from '../../parts/FaultNotice';
import { sizes, usePalette } from '../../theme';
import { useLocale } from '../../use-records';

interface SheetPictureProps {
  sheet: Sheet;
  /** The ids of the ticked offers, in their order. */
  ticked: string[];
  onToggle: (offer: Offer) => void;
}

/** Each card is a checkbox, whose mark is its place in the widget. */
export function SheetPicture({ sheet, ticked, onToggle }: SheetPictureProps): ReactElement {
  const locale = useLocale();
  const { ink, onInk, panel, secondaryText } = usePalette();
  const [error, setError] = useState<Error>();
  const { tree, width, height, offers } = sheet;
  if (error) return <FaultNotice error={error} />;
  return (
    <Direction style={{ width, height }}>
      <TreePreview tree={tree} width={width} height={height} scale={1} onError={setError} />
      {offers.map((offer) => {
        const { x, y, ...size } = offer.area;
        const place = ticked.indexOf(offer.id) + 1;
        const isTicked = place > 0;
        return (
          <TouchableRipple
            key={offer.id}
            role="checkbox"
            aria-label={offer.name}
            aria-checked={isTicked}
            onPress={() => onToggle(offer)}
            style={[
              styles.card,
              { start: x, top: y, ...size, alignItems: locale.rightToLeft ? 'flex-start' : 'flex-end' },
              isTicked && { borderColor: ink, backgroundColor: `${ink}1f` },
            ]}
          >
            <View
              style={[
                styles.mark,
                isTicked
                  ? { borderColor: ink, backgroundColor: ink }
                  : { borderColor: secondaryText, backgroundColor: panel },
              ]}
            >
              {isTicked && (
                <Text variant="labelMedium" maxFontSizeMultiplier={1} style={{ color: onInk }}>
                  {formatNumber(locale, place)}
                </Text>
              )}
            </View>
          </TouchableRipple>
        );
      })}
    </Direction>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', borderWidth: 2, borderColor: 'transparent', borderRadius: sizes.corner },
  mark: {
    minWidth: 20,
    height: 20,
    margin: -6,
    borderWidth: 2,
    borderRadius: sizes.corner,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
