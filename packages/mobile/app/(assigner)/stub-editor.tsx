export { StubEditorScreen as default } from '../../src/components/stubEditor/StubEditorScreen';
