import { createContext, useContext } from 'react';

const ConfirmContext = createContext(null);

/** Returns `confirmAction({ title, message, confirmLabel, cancelLabel?, isDestructive? }, onConfirm)`. */
const useConfirm = () => useContext(ConfirmContext);

export { ConfirmContext, useConfirm };
