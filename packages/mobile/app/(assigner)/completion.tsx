export { CompletionScreen as default } from '../../src/components/completion/CompletionScreen';
