import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Dialog, type DialogContent } from './Dialog';
import { Underlay } from './Underlay';

type Confirm = (content: DialogContent) => Promise<boolean>;

interface DialogRequest {
  content: DialogContent;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm>(() =>
  Promise.reject(new Error('useConfirm requires a DialogProvider')),
);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function DialogProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<DialogRequest | null>(null);

  const confirm = useCallback<Confirm>(content => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ content, resolve }));
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <Underlay isCovered={request !== null}>{children}</Underlay>
      {request && <Dialog {...request.content} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
