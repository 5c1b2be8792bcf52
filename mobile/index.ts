import './utils/configure-zod';
import './utils/home-in-history';

import { registerRootComponent } from 'expo';

import { App } from './app/App';

registerRootComponent(App);
