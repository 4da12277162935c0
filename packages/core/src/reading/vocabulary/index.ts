import { croatian } from './croatian';
import { czech } from './czech';
import { dutch } from './dutch';
import { english } from './english';
import { finnish } from './finnish';
import { french } from './french';
import { german } from './german';
import { hungarian } from './hungarian';
import { italian } from './italian';
import { polish } from './polish';
import { portuguese } from './portuguese';
import { romanian } from './romanian';
import { scandinavian } from './scandinavian';
import { slovenian } from './slovenian';
import { spanish } from './spanish';
import { turkish } from './turkish';

export { SUBJECTS, type Language, type Meaning } from './language';
export { english };

export const LANGUAGES = [
  croatian,
  czech,
  dutch,
  english,
  finnish,
  french,
  german,
  hungarian,
  italian,
  polish,
  portuguese,
  romanian,
  scandinavian,
  slovenian,
  spanish,
  turkish,
];
