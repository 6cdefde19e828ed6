import { calendar, common, tabs } from './common';
import { errors } from './errors';
import { stories } from './stories';

export const en = {
  calendar,
  common,
  errors,
  stories,
  tabs,
};
