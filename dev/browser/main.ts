import { AppRegistry, TextInput } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../App';
import { createBrowserServices } from './createBrowserServices';
import { loadFonts } from './fonts';

// Bottom sheets call this React Native API, which react-native-web has under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

const [services] = await Promise.all([createBrowserServices(), loadFonts()]);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
