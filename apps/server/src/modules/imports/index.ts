export { listImports } from './queries';
