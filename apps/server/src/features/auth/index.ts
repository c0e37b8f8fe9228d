import type { authApi } from '@finance-habit/contract';
import type { Feature } from '../../http/feature';
import { endSession, refreshSession } from '../../http/sessions';
import {
  changePassword,
  deleteAccount,
  recover,
  replaceRecoveryCode,
} from './account';
import { signIn } from './signIn';

export const authFeature: Feature<typeof authApi> = {
  handlers: {
    'POST /auth/signin': signIn,
    'POST /auth/refresh': ({ services, body }) =>
      refreshSession(services, body.refreshToken, body.memberId),
    'POST /auth/signout': async ({ services, body }) => {
      await endSession(services, body.refreshToken);
      return {};
    },
    'POST /auth/recover': recover,
    'PUT /me/password': changePassword,
    'POST /me/recovery-code': replaceRecoveryCode,
    'DELETE /me': deleteAccount,
  },
  lists: {},
  views: {},
};
