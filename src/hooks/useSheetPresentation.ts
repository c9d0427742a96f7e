import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetPresentation {
  isOpen: boolean;
  /** Called for a drag down, a tap on the backdrop or the handle, and Android's back button. */
  onClose: () => void;
  /** Called when the opening animation has ended: the moment to focus a field. */
  onOpened?: () => void;
  /** Called when the closing animation has ended, however the sheet was closed. */
  onClosed?: () => void;
}

/** Returns the props that make the imperative `BottomSheetModal` follow `isOpen`. */
export function useSheetPresentation({ isOpen, onClose, onOpened, onClosed }: SheetPresentation) {
  const modalRef = useRef<BottomSheetModal>(null);
  // The library never presents again after a `dismiss` of a sheet that is already gone, or that
  // has not been laid out yet. These two values rule out both calls.
  const isPresented = useRef(false);
  const [hasOpened, setHasOpened] = useState(false);

  useEffect(() => {
    if (isOpen === isPresented.current || (!isOpen && !hasOpened)) {
      return;
    }
    isPresented.current = isOpen;
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [hasOpened, isOpen]);

  // The effect above can wait for the opening to end, and another field may have focus by then.
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  const notifyOpened = useEffectEvent(() => isOpen && onOpened?.());
  useEffect(() => {
    if (hasOpened) {
      notifyOpened();
    }
  }, [hasOpened]);

  function handleChange(snapIndex: number) {
    if (snapIndex === 0) {
      setHasOpened(true);
    }
  }

  function handleDismiss() {
    setHasOpened(false);
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
    onClosed?.();
  }

  return { ref: modalRef, onChange: handleChange, onDismiss: handleDismiss };
}
