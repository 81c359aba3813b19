import { registerRootComponent } from 'expo';
import './lib/backgroundTasks';
import { App } from './App';

registerRootComponent(App);
