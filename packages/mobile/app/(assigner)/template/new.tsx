export { NewTemplateScreen as default } from '../../../src/components/rates/TemplateScreen';
