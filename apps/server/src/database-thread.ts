export { carryOut as default } from './adapters/database/embedded/engine';
