import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApp } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

void preventAutoHideAsync();

registerRootComponent(createApp(createDeviceServices()));
