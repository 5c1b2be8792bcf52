import { z } from 'zod';

// The web build's content security policy forbids the `new Function` that zod would try.
z.config({ jitless: true });
