export { statementPage, type Experience, type ListedFlight } from './page';
