// Tells dependency-cruiser what the app's `@/` means, in the one form that it reads.
import { resolve } from 'node:path';

export default { resolve: { alias: { '@': resolve('app/src') } } };
