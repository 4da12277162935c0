import type { Box, Point } from '../geometry';

/** One character and the place of its centre. */
export interface RecognisedCharacter extends Point {
  text: string;
  confidence: number;
}

export interface RecognisedLine {
  characters: RecognisedCharacter[];
  /** Height of the line with its margins, about 1.3 times the font size. */
  height: number;
  /** Slope in radians, clockwise from level. */
  angle: number;
  /** Whether something other than paper, such as a thumb, touches that end of the line. */
  coveredStart: boolean;
  coveredEnd: boolean;
}

/** What text recognition saw. Every place is in pixels of the upright photo. */
export interface RecognisedPage {
  width: number;
  height: number;
  lines: RecognisedLine[];
  /** Patches where a reflection has burnt the picture out. */
  glare: Box[];
  /** Level of the lightest parts, from 0 to 1. */
  brightness: number;
  /** Steepness of the crispest edges in the least crisp direction, from 0 to 1. */
  sharpness: number;
}
