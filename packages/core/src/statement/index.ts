export { statementPage, type Experience } from './page';
