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

export const en = {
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
