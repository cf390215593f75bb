import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from './hooks/useServices';
import type { AppServices } from './services/types';
import type { AppStore } from './state/store';

interface AppProps extends ComponentProps<typeof ExpoRoot> {
    services: AppServices;
    store: AppStore;
}

export function App({ services, store, ...routerProps }: AppProps): ReactElement {
    return (
        <ServicesContext value={services}>
            <Provider store={store}>
                <ExpoRoot {...routerProps} />
            </Provider>
        </ServicesContext>
    );
}
