// First, as it installs what Hermes lacks.
import './src/config/app/platform';
import { registerRootComponent } from 'expo';
import { App } from './src/config/app/App';

registerRootComponent(App);
