import http from 'node:http';
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// Loading the app blocks the event loop for longer than the server keeps an idle connection open.
http.globalAgent = new http.Agent({ keepAlive: false });

let consoleMessages: string[] = [];

beforeEach(async () => {
    // The real server's responses and socket events update the app at times that no act() call can enclose.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    consoleMessages = [];
    const recordMessage = (...values) => consoleMessages.push(format(...values));
    jest.spyOn(console, 'warn').mockImplementation(recordMessage);
    jest.spyOn(console, 'error').mockImplementation(recordMessage);
    await AsyncStorage.clear();
});

afterEach(() => {
    if (consoleMessages.length > 0) throw new Error(`The test printed to the console:\n${consoleMessages.join('\n')}`);
});
