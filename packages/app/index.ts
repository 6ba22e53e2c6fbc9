import './sources/configure';
import { registerRootComponent } from 'expo';
import { App } from './sources/App';

registerRootComponent(App);
