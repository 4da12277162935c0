import { z } from 'zod';

// Zod compiles schemas with `new Function` unless told not to, and our pages forbid that.
z.config({ jitless: true });
