import {
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from '@finance-habit/core/member';
import type * as en from '../en/auth';

export const auth: typeof en.auth = {
  signInFailed: 'Ese correo y esa contraseña no coinciden con ninguna cuenta.',
  emailTaken: 'Ese correo ya tiene una cuenta. Revisa la contraseña.',
  signUpClosed:
    'Este servidor no admite cuentas nuevas. Pregunta a quien lo administra.',
  accountDeleted: 'Esta cuenta se eliminó.',
  badEmail: 'Escribe un correo como nombre@example.com.',
  wrongPassword: 'Esa no es tu contraseña actual.',
  recoveryFailed:
    'Ese correo y ese código de recuperación no coinciden con ninguna cuenta.',
  password: {
    tooShort: `Usa al menos ${PASSWORD_MIN_LENGTH} caracteres.`,
    tooLong: `Usa como máximo ${PASSWORD_MAX_LENGTH} caracteres.`,
    guessable:
      'Esa contraseña es fácil de adivinar. Prueba con varias palabras sin relación.',
  },
};
