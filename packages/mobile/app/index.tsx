export { LaunchScreen as default } from '../src/components/shell/LaunchScreen';
