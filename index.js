import { registerRootComponent } from 'expo';
import App from './App.js';
// For its effect: a browser starts to fetch the other screens.
import './screens/useLater';

registerRootComponent(App);
