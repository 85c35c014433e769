/**
 * The umpire's page, `/s/{token}`. It runs only in a browser and renders with
 * react-dom, because react-native-web alone would use its whole size budget.
 */
import './global.css';
import './src/assets/fonts/fonts.css';
import './src/theme/web.css';

import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import i18next from 'i18next';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import {initReactI18next} from 'react-i18next';

import {openWebSocket} from './src/platform/openWebSocket';
import SlipScreen from './src/screens/slip/SlipScreen';
import {apiClient} from './src/services/apiClient';
import {EventSockets} from './src/services/EventSockets';
import {reloadSlipStore} from './src/store/slipStore';
import scoreForm from './translations/en/scoreForm.json';
import slip from './translations/en/slip.json';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {scoreForm, slip}},
  interpolation: {escapeValue: false},
});

window.addEventListener('storage', reloadSlipStore);

if (!__DEV__) {
  navigator.serviceWorker?.register('/slip-worker.js', {scope: '/s/'});
}

const apiBaseUrl = `${location.origin}/api/v1`;
apiClient.defaults.baseURL = apiBaseUrl;

const eventSockets = new EventSockets(apiBaseUrl, openWebSocket);
const [, , token = ''] = location.pathname.split('/');

createRoot(document.getElementById('root')!).render(
  createElement(
    QueryClientProvider,
    {client: new QueryClient()},
    createElement(SlipScreen, {token, eventSockets}),
  ),
);
