import { registerRootComponent } from 'expo';
import { App } from './App';
import type { AppServices } from './services/types';
import { restoreApp } from './state/session/sessionThunks';
import { createAppStore } from './state/store';

/** Starts the app with the services of the calling entry point. */
export function registerApp(services: AppServices): void {
    const routeContext = require.context('../app');
    const store = createAppStore(services);
    void store.dispatch(restoreApp());
    registerRootComponent(() => <App services={services} store={store} context={routeContext} />);
}
