import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Underlay } from './Underlay';

const SetOpenSheetCountContext = createContext<(update: (count: number) => number) => void>(() => {
  throw new Error('Sheet requires a SheetProvider');
});

/** Hides the provider's children from screen readers while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <Underlay isCovered={openSheetCount > 0}>{children}</Underlay>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}
