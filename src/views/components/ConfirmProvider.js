import { useCallback, useState } from 'react';

import { ConfirmContext } from '../hooks/useConfirm.js';
import AppText from './AppText.js';
import Button from './Button.js';
import WrappingRow from './WrappingRow.js';
import Dialog from './Dialog.js';

const ConfirmProvider = ({ children }) => {
  const [request, setRequest] = useState(null);

  const confirmAction = useCallback(
    (question, onConfirm) => setRequest({ ...question, onConfirm }),
    [],
  );

  const handleCancel = () => setRequest(null);

  const handleConfirm = () => {
    setRequest(null);
    request.onConfirm();
  };

  return (
    <ConfirmContext value={confirmAction}>
      {children}
      {request && (
        <Dialog title={request.title} onDismiss={handleCancel}>
          <AppText>{request.message}</AppText>
          <WrappingRow>
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="neutral"
              onPress={handleCancel}
            />
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive === false ? 'solid' : 'destructive'}
              onPress={handleConfirm}
            />
          </WrappingRow>
        </Dialog>
      )}
    </ConfirmContext>
  );
};

export default ConfirmProvider;
