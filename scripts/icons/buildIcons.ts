// Writes the app icons and the launch screens' assets from assets/icon/mark.json and the theme.
import { writeAndroidAssets } from './androidAssets';
import { writeIosAssets } from './iosAssets';

void Promise.all([writeAndroidAssets(), writeIosAssets()]);
