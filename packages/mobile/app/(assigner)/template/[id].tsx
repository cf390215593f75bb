export { EditTemplateScreen as default } from '../../../src/components/rates/TemplateScreen';
