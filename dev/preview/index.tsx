import { registerRootComponent } from 'expo';

import { createApp } from '../../src/App';
import { createBrowserServices } from './browserServices';

registerRootComponent(createApp(createBrowserServices()));
