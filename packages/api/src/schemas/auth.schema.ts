import { z } from 'zod';
import { createTextSchema, emailSchema } from './common.schema.js';
import { userSchema } from './user.schema.js';

// A pasted code may contain spaces.
const codeSchema = createTextSchema(40)
    .overwrite((code) => code.replace(/\s/g, ''))
    .refine((code) => /^\d{6}$/.test(code), 'Enter the six digits from the e-mail.');

export const requestCodeSchema = z.object({ email: emailSchema }).meta({ id: 'RequestCodeRequest' });

export const verifyCodeSchema = z.object({ email: emailSchema, code: codeSchema }).meta({ id: 'VerifyCodeRequest' });

export const signInSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'SignIn' });

export type VerifyCodeInput = z.output<typeof verifyCodeSchema>;
export type SignIn = z.output<typeof signInSchema>;
