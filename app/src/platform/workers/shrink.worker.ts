/** Scaling a camera's photo takes a tenth of a second, which would freeze the page. */

import { serveShrinkJobs } from './draw-jpeg';

serveShrinkJobs((file) => createImageBitmap(file));
