export default {
  title: 'Cuenta',
  quota: {
    label: 'Consultas de {{month}}',
    remaining_one: 'Queda {{count}}',
    remaining_other: 'Quedan {{count}}',
    limit: 'de {{limit}}',
    unlimited: 'Ilimitadas',
    used_one: '{{count}} usada este mes',
    used_other: '{{count}} usadas este mes',
    resets: 'Se reinician el {{date}}',
    planRenews: 'El plan renueva el {{date}}',
    viewPlans: 'Ver planes',
    offline: 'Estas cifras son de tu última conexión.',
  },
  grace: {
    title: 'Tu renovación está pendiente.',
    message: 'Conservas el plan {{plan}} por unos días. Revisa tu forma de pago en la tienda.',
    action: 'Revisar el pago',
  },
  expired: {
    title: 'Tu plan {{plan}} venció.',
    message: 'Ahora tienes el plan Gratis. Tu historial y tus parcelas guardadas siguen aquí.',
    action: 'Renovar',
  },
  menu: {
    preferences: 'Preferencias',
    help: 'Ayuda',
    jurisdiction: 'Jurisdicción Inmobiliaria',
    jurisdictionLocked: 'Requiere el plan Profesional',
    support: 'Contactar a soporte',
  },
  language: {
    title: 'Idioma',
    description: 'Se usa en la app, en los informes y en los correos que te enviamos.',
    names: { es: 'Español', en: 'English' },
    descriptions: { es: 'Español dominicano', en: 'Inglés de EE. UU.' },
    pending:
      'El idioma ya cambió en este teléfono. Lo guardaremos en tu cuenta cuando haya conexión.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tu historial y tus parcelas guardadas se quedan en este teléfono para cuando vuelvas. Tus credenciales de la Jurisdicción se borran.',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Borraremos la cuenta {{email}}, tu historial, tus parcelas guardadas, tus mensajes a soporte y los archivos de Lindero en este teléfono. No se puede deshacer.',
    subscriptionTitle: 'Esto no cancela tu suscripción.',
    subscriptionMessage: 'Si tienes una, cancélala en la tienda para que no te sigan cobrando.',
    manage: 'Abrir la tienda',
    confirm: 'Eliminar para siempre',
    keep: 'Conservar mi cuenta',
    failed: 'No se pudo eliminar la cuenta.',
    done: 'Tu cuenta fue eliminada',
    deviceFailed:
      'Tu cuenta fue eliminada, pero quedaron archivos en este teléfono. Desinstala la app para borrarlos.',
  },
} as const;
