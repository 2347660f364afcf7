import {useState} from 'react';

import {OpenExportSheet} from './OpenExportSheet';

/**
 * Exports the document or, if `scope` is 'selection', the selected item. It
 * costs the canvas nothing while it is closed.
 */
export function ExportSheet({
  document,
  selectedItem,
  scope = 'document',
  hasScope = true,
  visible,
  onClose,
}) {
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  return (
    isMounted && (
      <OpenExportSheet
        document={document}
        selectedItem={selectedItem}
        scope={selectedItem ? scope : 'document'}
        hasScope={hasScope}
        visible={visible}
        onClose={onClose}
        onClosed={() => setIsMounted(false)}
      />
    )
  );
}
