import type { ReactElement } from 'react';
import { TreeHtml } from './browser/TreeHtml';
import type { TreePreviewProps } from './TreePreview';

export function TreePreview({ tree, width, height, scale }: TreePreviewProps): ReactElement {
  return (
    <div inert aria-hidden style={{ width: width * scale, height: height * scale }}>
      <div style={{ transform: `scale(${scale})`, transformOrigin: '0 0' }}>
        <TreeHtml tree={tree} />
      </div>
    </div>
  );
}
