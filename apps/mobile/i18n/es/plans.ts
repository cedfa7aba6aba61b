export default {
  title: 'Planes',
  current: 'Tu plan',
  price: '{{price}} / mes',
  monthlyLimit: '{{limit}} consultas al mes',
  unlimited: 'Consultas ilimitadas',
  features: {
    riskAndExports: 'Riesgo ambiental, PDF, KML, KMZ y DXF',
    everythingInFree: 'Todo lo del plan Gratis',
    jurisdiction: 'Títulos y planos de la Jurisdicción',
    prioritySupport: 'Soporte prioritario',
  },
  terms:
    'Solo cuentan las parcelas nuevas que encuentras. Los títulos y planos requieren tus credenciales de la Jurisdicción. La suscripción se renueva cada mes; cancélala cuando quieras.',
  reasons: {
    quota: {
      title: 'Usaste tus {{limit}} consultas de {{month}}.',
      message: 'Se renuevan el {{date}}. Tu historial sigue disponible.',
    },
    jurisdiction: {
      title: 'Los títulos y planos son del plan Profesional.',
      message: 'También necesitas tus propias credenciales de la Jurisdicción Inmobiliaria.',
    },
  },
  actions: {
    subscribe: 'Suscribirme a {{plan}}',
    change: 'Cambiar a {{plan}}',
    current: 'Este es tu plan',
    cancelInStore: 'Cancelar en la tienda',
    unavailable: 'Compra no disponible',
    reloadPrices: 'Volver a cargar los precios',
    checkPayment: 'Comprobar el pago',
    activate: 'Activar mi compra',
    restore: 'Restaurar compras',
    manage: 'Gestionar o cancelar',
  },
  outcomes: {
    pending: {
      title: 'La tienda aún no confirma el pago.',
      message: 'Vuelve cuando lo confirme; no tienes que pagar de nuevo.',
    },
    cancelled: { title: 'Cancelaste la compra.', message: 'No se te cobró nada.' },
    failed: {
      title: 'La tienda no completó la operación.',
      message: 'Revisa tu conexión y tu forma de pago, e inténtalo de nuevo.',
    },
    unavailable: {
      title: 'Esta versión de Lindero no permite comprar.',
      message: 'Para cambiar de plan, escribe a soporte desde Cuenta.',
    },
    nothingToRestore: {
      title: 'No hay compras que restaurar.',
      message: 'Esta cuenta de la tienda no tiene una suscripción activa.',
    },
    rejected: {
      title: 'No pudimos validar la compra.',
      message:
        'Puede ser de otra cuenta de Lindero. Si te cobraron, escribe a soporte desde Cuenta.',
    },
    unsynced: {
      title: 'Tu compra está guardada, pero falta activarla.',
      message: 'Seguiremos intentándolo. No tienes que pagar de nuevo.',
    },
    pricesFailed: {
      title: 'No pudimos cargar los precios.',
      message: 'La tienda no respondió. Revisa tu conexión.',
    },
  },
  manageFailed: 'No se pudo abrir la tienda',
  activated: {
    title: 'Ya tienes el plan {{plan}}',
    continueQuery: 'Continuar con la consulta',
    continueJurisdiction: 'Abrir la Jurisdicción',
    done: 'Listo',
  },
} as const;
