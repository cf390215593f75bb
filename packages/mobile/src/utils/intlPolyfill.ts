// Only iOS needs a polyfill: see intlPolyfill.ios.ts.
export {};
