import {
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from '@finance-habit/core/member';
import type { welcome as source } from '../en/welcome';

export const welcome: typeof source = {
  tagline: 'Mantén el rumbo, sin llevar un presupuesto.',
  promises: {
    compass: 'Mira de un vistazo cómo va este mes',
    goals: 'Logra tus metas con consejos a tu medida',
    privacy: 'Tus datos van cifrados y nunca se venden',
  },
  newHere: 'Es mi primera vez',
  returning: 'Ya tengo cuenta',
  name: 'Tu nombre',
  email: 'Correo',
  password: 'Contraseña',
  passwordHint: (length) =>
    `Al menos ${length} caracteres. Unas pocas palabras funcionan bien.`,
  create: 'Crear cuenta',
  signIn: 'Iniciar sesión',
  forgot: '¿Olvidaste tu contraseña?',
  unknownPair: 'Ese correo y esa contraseña no coinciden con ninguna cuenta.',
  createInstead: 'Crear una cuenta con este correo',
  expired: 'Tu sesión terminó. Iníciala de nuevo para continuar.',
  problems: {
    name: 'Dinos cómo llamarte.',
    email: 'Escribe una dirección como nombre@example.com.',
    taken: 'Este correo ya tiene una cuenta. Inicia sesión.',
    password: 'Escribe una contraseña.',
    tooShort: `Usa al menos ${PASSWORD_MIN_LENGTH} caracteres.`,
    tooLong: `Usa como máximo ${PASSWORD_MAX_LENGTH} caracteres.`,
    guessable: 'Es fácil de adivinar. Prueba con palabras sin relación.',
  },
  server: {
    current: (address) => `Servidor: ${address}`,
    label: 'Dirección del servidor',
    hint: 'Por ejemplo, dinero.example.com, o 192.168.1.20:4310 en casa.',
    warning:
      'Al cambiarla se borra lo que este teléfono guarda del servidor anterior, incluidos los cambios sin enviar.',
    connect: 'Conectar',
    problems: {
      malformed: 'Escribe una dirección como dinero.example.com.',
      exposed:
        'Un servidor en internet debe usar https para que tus datos viajen cifrados.',
      unreachable:
        'No respondió ningún servidor. Revisa la dirección y que el teléfono esté en la misma red.',
      foreign: 'Algo respondió, pero no es un servidor de Finance Habit.',
    },
  },
  recovery: {
    title: 'Guarda tu código de recuperación',
    body: 'Es la única forma de volver a entrar si olvidas tu contraseña, y solo se muestra una vez.',
    caption: 'Código de recuperación',
    copy: 'Copiar el código',
    copied: 'Copiado',
    advice:
      'Guárdalo en un gestor de contraseñas o en papel, en un lugar seguro.',
    saved: 'Ya lo guardé',
  },
};
