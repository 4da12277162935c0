import { readDocument, type PageReading } from '../read-document';
import { drawnPage } from './drawn-page';

export const read = (...drawing: Parameters<typeof drawnPage>) =>
  readDocument(drawnPage(...drawing), '2027-01-06');

export const sureOf = (expiresOn: string) => ({ expiresOn, sure: true });
export const datesOf = ({ choices }: PageReading) => choices.map(({ date }) => date);
export const NO_DATE = { expiresOn: null, sure: false, noExpiry: false, choices: [] };
