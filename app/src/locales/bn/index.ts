/** Model-written Bangla. Typed as the English, so a missing translation does not compile. */

import type { en } from '../en';
import { auth, consent } from './auth';
import { campfires } from './campfires';
import { calendar, common, tabs } from './common';
import { dating } from './dating';
import { errors } from './errors';
import { insight } from './insight';
import { importing } from './importing';
import { stories } from './stories';
import { settings } from './settings';
import { timeline } from './timeline';

export const bn: typeof en = {
  auth,
  calendar,
  campfires,
  common,
  consent,
  dating,
  errors,
  insight,
  importing,
  stories,
  settings,
  tabs,
  timeline,
};
