import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../App';
import type { AppConfig } from '../../src/types/config';
import { createPreviewAdapters } from './createPreviewAdapters';

// The query parameter lets one exported preview serve several API processes.
const apiUrlParameter = new URLSearchParams(location.search).get('apiUrl');

const config: AppConfig = {
  apiUrl: apiUrlParameter ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000',
  sentryDsn: '',
  kakao: {
    appKey: 'preview-app-key',
    androidKeyHash: 'preview-key-hash',
    applicationId: 'kr.skydure.app',
    appVersion: '1.0.0',
  },
};
const adapters = createPreviewAdapters();

registerRootComponent(() => createElement(App, { adapters, config }));
