/** Model-written Bangla. Typed as the English, so a missing translation does not compile. */

import type { en } from '../en';
import { calendar, common, tabs } from './common';
import { errors } from './errors';
import { stories } from './stories';

export const bn: typeof en = {
  calendar,
  common,
  errors,
  stories,
  tabs,
};
