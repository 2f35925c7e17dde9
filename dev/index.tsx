import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import { DevRoot } from './DevRoot';
import './browser.css';

// The app uses BackHandler, which react-native-web reports as an error.
LogBox.ignoreLogs(['BackHandler is not supported on web']);

registerRootComponent(DevRoot);
