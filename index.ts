import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './App';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import type { AppConfig } from './src/types/config';

// app.config.ts validates these values and embeds them in the build.
const config = Constants.expoConfig?.extra?.appConfig as AppConfig;
const adapters = createNativeAdapters(config);

registerRootComponent(() => createElement(App, { adapters, config }));
