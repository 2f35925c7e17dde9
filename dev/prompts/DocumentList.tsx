import { useState, useSyncExternalStore } from 'react';

import type { FakeDevice } from '../device/createFakeDevice';
import type { FakeDocument } from '../device/prompts';
import { SAMPLE_DOCUMENTS } from '../scenarios/sampleDocuments';
import { SystemCheckbox } from '../ui/SystemCheckbox';

/** Offers the device's current selection, the files shared so far, and the sample documents. */
export function DocumentList({ device }: { device: FakeDevice }) {
  const selection = useSyncExternalStore(device.subscribe, device.getSelectedDocuments);
  const [documents] = useState(() => [
    ...new Set([...selection, ...device.sharedFiles, ...SAMPLE_DOCUMENTS]),
  ]);

  function setSelected(changed: FakeDocument, isSelected: boolean): void {
    const others = selection.filter((selected) => selected !== changed);
    device.selectDocuments(isSelected ? [...others, changed] : others);
  }

  return documents.map((offered, index) => (
    <SystemCheckbox
      key={index}
      testID={`fake-document-${offered.name}`}
      label={offered.name}
      isChecked={selection.includes(offered)}
      onChange={(isChecked) => setSelected(offered, isChecked)}
    />
  ));
}
