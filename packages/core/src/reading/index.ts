export { boxAround, distance, grown, intersects, turned, type Box, type Point } from './geometry';
export { minBy, clamp, mean, median, quantile, sum } from './numbers';
export type { RecognisedCharacter, RecognisedLine, RecognisedPage } from './page/recognised-page';
export { knownPhrases } from './text/known-phrases';
export { bestPage } from './best-page';
export { readDocument } from './read-document';
export { betterReading, deservesSecondLook } from './second-look';
