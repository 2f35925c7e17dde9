import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import { DevRoot } from './DevRoot';
import { makeDialogScrollViewsFocusable } from './focusableScrollViews';
import { reportEmulatedFontScale } from './fontScale';
import './browser.css';

// The app uses BackHandler, which react-native-web reports as an error.
LogBox.ignoreLogs(['BackHandler is not supported on web']);

makeDialogScrollViewsFocusable();
reportEmulatedFontScale();
registerRootComponent(DevRoot);
