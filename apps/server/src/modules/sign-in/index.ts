export { admit } from './admit';
export { identifyCaller } from './caller';
export { rememberDeletion } from './deleted';
export { oneTimeLinks } from './links';
export { signInLinks } from './tables';
export { readToken, signToken, type TokenClaims } from './tokens';
