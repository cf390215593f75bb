export { CompleteGameScreen as default } from '../../../../src/components/completion/CompleteGameScreen';
