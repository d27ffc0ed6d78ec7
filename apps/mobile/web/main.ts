import './plain-http';
import './without-eval';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/App';
import { reloadOnceReachable, storeAppForOffline } from './app-files';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

addEventListener('vite:preloadError', () => void reloadOnceReachable(), { once: true });
storeAppForOffline().catch(console.warn);
