import { useState, type ReactElement, type ReactNode } from 'react';

import { carryOnto, inverseOf, type Alignment } from '@/domain/revisions/alignment';
import { revisionName } from '@/domain/revisions/revisions';
import { Button } from '@/ui/button';
import { Tabs } from '@/ui/tabs';
import { useCamera } from '@/ui/zoom/use-camera';

import { OverlayKey } from './overlay-key';
import { NO_WELDS, READ_ONLY, SheetView, type ShownSheet } from './sheet-view';
import type { Differences } from './use-differences';

type Tab = 'older' | 'changes' | 'newer';

const CAPTIONS = { older: 'The older sheet alone', changes: null, newer: 'The newer sheet alone' };

interface Props {
  older: ShownSheet;
  newer: ShownSheet;
  alignment: Alignment;
  differences: Differences;
  firstTab: Tab;
  bar: ReactNode;
}

/** Either sheet, or both overlaid. The same spot stays in the middle from one to the next. */
export function SheetComparison({
  older,
  newer,
  alignment,
  differences,
  firstTab,
  bar,
}: Props): ReactElement {
  const [tab, setTab] = useState(firstTab);
  const [hasPins, setHasPins] = useState(true);
  const [camera, view] = useCamera();
  const { path, failure } = differences;
  const overlaid = path ? { ...newer.drawing, imagePath: path, pdfPath: null } : newer.drawing;
  const shown = { older, newer, changes: { ...newer, drawing: overlaid } }[tab];

  function goTo(next: Tab): void {
    setTab(next);
    if ((next === 'older') === (tab === 'older')) return;
    const middle = carryOnto(next === 'older' ? inverseOf(alignment) : alignment, camera.middle());
    if (middle && camera.live.get().zoom > 1) camera.centreOn(middle);
    else camera.fit();
  }

  const strip = (
    <>
      <Tabs
        tabs={{
          older: revisionName(older.drawing),
          changes: 'Changes',
          newer: revisionName(newer.drawing),
        }}
        current={tab}
        onChange={goTo}
      />
      <OverlayKey caption={CAPTIONS[tab]} />
    </>
  );
  return (
    <SheetView
      drawing={shown.drawing}
      welds={hasPins ? shown.welds : NO_WELDS}
      strip={strip}
      camera={camera}
      view={view}
      behaviour={{
        input: READ_ONLY,
        hint: tab === 'changes' && !path ? (failure ?? 'Comparing the sheets…') : undefined,
        offer: shown.welds.length > 0 && (
          <Button
            label={hasPins ? 'Hide pins' : 'Show pins'}
            onPress={() => setHasPins(!hasPins)}
          />
        ),
        bar,
      }}
    />
  );
}
