export { IssuerFields, issuerValues } from './IssuerFields';
