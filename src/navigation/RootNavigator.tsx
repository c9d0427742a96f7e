import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { CvListScreen } from '../screens/cvList/CvListScreen';
import { DeleteAccountScreen } from '../screens/deleteAccount/DeleteAccountScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { LeaveGuard } from '../screens/editor/LeaveGuard';
import { EntryFormScreen } from '../screens/entryForm/EntryFormScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { LicencesScreen } from '../screens/licences/LicencesScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PreviewScreen } from '../screens/preview/PreviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TemplatePickerScreen } from '../screens/templatePicker/TemplatePickerScreen';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

// Not `presentation: 'modal'`: on iOS a native modal covers the app's sheets, dialogs and toasts.
const TASK_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

interface ScreenLayoutProps {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: React.ReactElement;
}

function renderScreenLayout({ navigation, children }: ScreenLayoutProps) {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}

/** The guard is outside the error boundary, so that it still asks when the Editor fails to render. */
function renderEditorLayout(props: ScreenLayoutProps) {
  return (
    <>
      <LeaveGuard />
      {renderScreenLayout(props)}
    </>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'ios_from_right' }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="CvList" component={CvListScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} layout={renderEditorLayout} />
      <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Group screenOptions={TASK_SCREEN_OPTIONS}>
        <Stack.Screen name="EntryForm" component={EntryFormScreen} />
        <Stack.Screen name="Assistant" component={AssistantScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
