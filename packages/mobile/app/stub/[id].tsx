export { StubScreen as default } from '../../src/components/stubs/StubScreen';
