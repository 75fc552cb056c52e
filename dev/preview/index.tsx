import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createBrowserServices } from './browserServices';

const services = createBrowserServices();

registerRootComponent(() => <App services={services} />);
