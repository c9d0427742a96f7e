import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { SheetProvider } from '../components/SheetProvider';
import { ConflictSheet } from '../screens/conflict/ConflictSheet';
import { selectIsDraftOpen } from '../store/draftSelectors';
import { draftClosed } from '../store/draftSlice';
import { useAppStore } from '../store/hooks';
import { useColors } from '../theme';
import { RootNavigator } from './RootNavigator';

const EDITOR_STATE = { routes: [{ name: 'CvList' }, { name: 'Editor' }] };

export function SignedInRoot() {
  const store = useAppStore();
  const { canvas } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas],
  );
  // A draft outlives an expired session, so that signing in again returns to it.
  const [initialState] = useState(() =>
    selectIsDraftOpen(store.getState()) ? EDITOR_STATE : undefined,
  );

  function closeAbandonedDraft(state: NavigationState | undefined) {
    if (
      selectIsDraftOpen(store.getState()) &&
      !state?.routes.some(({ name }) => name === 'Editor')
    ) {
      store.dispatch(draftClosed());
    }
  }

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onStateChange={closeAbandonedDraft}
    >
      <SheetProvider>
        <RootNavigator />
        <ConflictSheet />
      </SheetProvider>
    </NavigationContainer>
  );
}
