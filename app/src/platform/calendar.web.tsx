/** The phones' picker draws nothing in a browser, where the app's own grid of days serves. */

import type * as phone from './calendar';

export const calendarReaches: typeof phone.calendarReaches = () => false;

export const Calendar = (): null => null;
