import { calendar, common, tabs } from './common';
import { errors } from './errors';

export const en = {
  calendar,
  common,
  errors,
  tabs,
};
