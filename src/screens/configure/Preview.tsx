import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDark } from '@/platform/color-scheme';
import { TreePreview } from '@/platform/TreePreview';
import type { Size } from '@/scene/nodes';
import type { WidgetConfig } from '@/storage/widget-configs';
import { Direction } from '../parts/Direction';
import { FaultNotice } from '../parts/FaultNotice';
import { GridPaper } from '../parts/GridPaper';
import { useTranslate } from '../use-records';
import { DIMENSION_BAND, DimensionLine } from './DimensionLine';
import { usePreview } from './use-preview';
import { ViewNotes } from './ViewNotes';

const EDGE = 12;

export function Preview({ config, size }: { config: WidgetConfig; size: Size }): ReactElement {
  const t = useTranslate();
  const { width, height } = size;
  const { light, dark, summary } = usePreview(config, { width, height });
  const tree = useIsDark() ? (dark ?? light) : light;
  const [sheetWidth, setSheetWidth] = useState(0);
  const [error, setError] = useState<Error>();
  const scale = Math.min(1, (sheetWidth - DIMENSION_BAND - 2 * EDGE) / width);
  if (error) return <FaultNotice error={error} />;
  return (
    <>
      {summary && <ViewNotes {...summary} />}
      <GridPaper washed>
        <Direction
          accessible
          role="img"
          aria-label={t('app.configure.previewOf', { width, height })}
          onLayout={({ nativeEvent }) => setSheetWidth(nativeEvent.layout.width)}
          style={styles.sheet}
        >
          {scale > 0 && (
            <View>
              <DimensionLine length={width * scale} label={t('app.dp', { value: width })} />
              <View style={styles.beside}>
                <TreePreview tree={tree} width={width} height={height} scale={scale} onError={setError} />
                <DimensionLine vertical length={height * scale} label={t('app.dp', { value: height })} />
              </View>
            </View>
          )}
        </Direction>
      </GridPaper>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { alignItems: 'center', paddingTop: 8, paddingBottom: 16 },
  beside: { flexDirection: 'row' },
});
