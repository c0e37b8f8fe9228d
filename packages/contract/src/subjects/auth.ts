import { PASSWORD_MAX_LENGTH } from '@finance-habit/core/member';
import { z } from 'zod';
import { done, name } from '../fields';
import type { Subject } from '../subject';
import { language, timezone } from './member';

const email = z.string().trim().max(254);
const password = z.string().max(PASSWORD_MAX_LENGTH);
const refreshToken = z.string().max(200);
const tokens = z.object({ accessToken: z.string(), refreshToken });

export type Tokens = z.infer<typeof tokens>;

export const authApi = {
  routes: {
    'POST /auth/signin': {
      summary:
        'Sign in, or with `create` make the account. A wrong pair answers 401 `sign_in_failed`',
      access: 'public',
      body: z.object({
        email,
        password,
        timezone,
        language: language.optional(),
        create: z.boolean().optional(),
        displayName: name.optional(),
      }),
      /** `recoveryCode` is sent once, when the account is made. */
      output: tokens.extend({ recoveryCode: z.string().optional() }),
    },
    'POST /auth/refresh': {
      summary:
        'Trade a refresh token for a new pair. A refusal answers 401, with `account_deleted` when `memberId` names an account that is gone',
      access: 'public',
      body: z.object({ refreshToken, memberId: z.string().max(64).optional() }),
      output: tokens,
    },
    'POST /auth/signout': {
      summary: 'End the sign-in that a refresh token belongs to',
      access: 'public',
      body: z.object({ refreshToken }),
      output: done,
    },
    'POST /auth/recover': {
      summary:
        'Set a new password with the recovery code, which is then replaced',
      access: 'public',
      body: z.object({ email, recoveryCode: z.string().max(64), password }),
      output: tokens.extend({ recoveryCode: z.string() }),
    },
    'PUT /me/password': {
      summary: 'Change the password, and sign out every other device',
      access: 'member',
      body: z.object({ currentPassword: password, password }),
      output: done,
    },
    'POST /me/recovery-code': {
      summary: 'Make a new recovery code. The old one stops working',
      access: 'member',
      body: z.object({ password }),
      output: z.object({ recoveryCode: z.string() }),
    },
    'DELETE /me': {
      summary: 'Delete the account with all its records and links',
      access: 'member',
      body: z.object({ password }),
      output: done,
    },
  },
  lists: {},
  views: {},
} satisfies Subject;
