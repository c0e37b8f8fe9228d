import type { account as source } from '../en/account';

export const account: typeof source = {
  caption: 'Cuenta',
  yourData: 'Tus datos',
  needsConnection: 'Las opciones atenuadas necesitan conexión.',
  exports: {
    csv: {
      title: 'Exportar movimientos',
      hint: 'Un CSV para hojas de cálculo',
    },
    json: { title: 'Exportar todo', hint: 'Todos tus registros, en JSON' },
    preparing: 'Preparando tu archivo…',
    failed:
      'No se pudo guardar el archivo. Revisa el espacio libre del dispositivo.',
  },
  password: {
    title: 'Cambiar contraseña',
    note: 'Se cerrará la sesión en tus otros dispositivos. Tu código de recuperación no cambia.',
    current: 'Contraseña actual',
    next: 'Contraseña nueva',
    changed: 'Tu contraseña ha cambiado.',
  },
  newCode: {
    title: 'Nuevo código de recuperación',
    note: 'Crea uno si perdiste tu código o si alguien más lo ha visto. El anterior deja de servir al instante.',
    submit: 'Crear un código nuevo',
  },
  recover: {
    title: 'Recuperar el acceso',
    note: 'Usa el código de recuperación que guardaste. Recibirás uno nuevo y se cerrará la sesión en tus otros dispositivos.',
    codeHint: 'Cinco grupos de cuatro letras y cifras.',
    codeMissing: 'Escribe tu código de recuperación.',
    submit: 'Guardar contraseña',
  },
  deletion: {
    title: 'Eliminar cuenta',
    heading: 'No se puede deshacer',
    body: 'Tus cuentas vinculadas, movimientos, metas, hábitos, insignias y amistades se borran del servidor y de este dispositivo. Si quieres una copia, expórtala antes desde Ajustes.',
    billing: {
      title: 'La tienda sigue cobrando',
      body: 'Si te suscribiste en App Store o Google Play, cancela también allí. Eliminar tu cuenta no detiene esos cobros.',
    },
    password: 'Confirma con tu contraseña',
    confirm: 'Eliminar mi cuenta',
    done: 'Tu cuenta se ha eliminado.',
  },
  privacy: {
    title: 'Privacidad',
    hint: 'Qué se guarda y quién lo ve',
    sections: {
      kept: {
        title: 'Qué se guarda',
        body: 'Tu correo, tu nombre y tus ajustes, las cuentas y los movimientos que vinculas, y lo que se calcula con ellos. Nunca se te pide la contraseña de tu banco.',
      },
      sold: {
        title: 'Nunca se venden',
        body: 'No hay anuncios, rastreadores ni analítica. La aplicación solo se comunica con su propio servidor.',
      },
      server: {
        title: 'En el servidor',
        body: 'Tus registros se cifran con una clave propia, y de tu contraseña solo se guarda un hash. El servidor tiene las claves, porque necesita leer tus movimientos para orientarte. Por eso, quien lo administra también podría leerlos.',
      },
      device: {
        title: 'En este dispositivo',
        body: 'Se guarda una copia para usar la aplicación sin conexión. La aplicación no la cifra, así que mantén tu dispositivo bloqueado. Al cerrar sesión se borra. Las notificaciones nunca muestran importes.',
      },
      friends: {
        title: 'Qué ven tus amigos',
        body: 'Tu nombre y, cuando ambas partes aceptan, tu personalidad, sus rasgos y cuánto se parecen a ti. Nunca importes ni movimientos.',
      },
      leaving: {
        title: 'Si te vas',
        body: 'Puedes exportarlo todo o eliminar tu cuenta cuando quieras, con cualquier plan. Al eliminarla, tus registros se borran al instante. Una copia de seguridad anterior del servidor los conserva, cifrados, hasta que se descarta.',
      },
    },
  },
};
