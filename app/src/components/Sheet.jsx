import { useState } from 'react';
import { t } from '../i18n/index.js';
import { Confirm } from './Confirm.jsx';
import { SheetFrame } from './SheetFrame.jsx';

/**
 * A sheet, open for as long as it is drawn. With `hasChanges`, closing it asks first.
 * Draw a second sheet among the first one's children: iOS cannot present two side by side.
 */
export function Sheet({ hasChanges, onClose, children, ...frame }) {
  const [isAsking, setIsAsking] = useState(false);

  return (
    <SheetFrame {...frame} onClose={hasChanges ? () => setIsAsking(true) : onClose}>
      {children}
      {isAsking && (
        <Confirm
          title={t('common.discard.title')}
          text={t('common.discard.body')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.keep')}
          onConfirm={onClose}
          onClose={() => setIsAsking(false)}
        />
      )}
    </SheetFrame>
  );
}
