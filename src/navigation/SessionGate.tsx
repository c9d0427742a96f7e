import { DialogProvider } from '../components/DialogProvider';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen } from '../components/Screen';
import { ToastProvider } from '../components/ToastProvider';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus, selectUserId } from '../store/sessionSlice';
import { SignedInRoot } from './SignedInRoot';

export function SessionGate() {
  const status = useAppSelector(selectSessionStatus);
  const userId = useAppSelector(selectUserId);
  // The key drops open dialogs, toasts and screen state whenever the session changes.
  return (
    <ErrorBoundary key={`${status}:${userId}`}>
      <ToastProvider>
        <DialogProvider>
          {status === 'loading' && <Screen>{null}</Screen>}
          {status === 'signedOut' && <SignInScreen />}
          {status === 'signedIn' && <SignedInRoot />}
        </DialogProvider>
      </ToastProvider>
    </ErrorBoundary>
  );
}
