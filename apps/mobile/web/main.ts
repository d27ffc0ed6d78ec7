import './without-eval';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/App';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Some private windows have no service workers; the app then needs a connection to start.
navigator.serviceWorker?.register('/sw.js').catch(console.warn);
