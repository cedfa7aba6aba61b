export default {
  title: 'Títulos y planos',
  unavailable: {
    title: 'La Jurisdicción no está disponible en esta versión',
    message:
      'Esta versión de Lindero no tiene conexión con el portal. Puedes consultar tus títulos y planos en la oficina virtual del Registro Inmobiliario.',
    action: 'Contactar a soporte',
  },
  connect: {
    heading: 'Conecta tu cuenta de la Jurisdicción',
    intro:
      'Entra con tu usuario del portal de la Jurisdicción Inmobiliaria para ver títulos y planos.',
    introForParcel:
      'Entra con tu usuario del portal de la Jurisdicción Inmobiliaria para ver los documentos de {{designation}}.',
    username: 'Usuario',
    usernameRequired: 'Escribe tu usuario',
    password: 'Contraseña',
    passwordRequired: 'Escribe tu contraseña',
    showPassword: 'Mostrar contraseña',
    hidePassword: 'Ocultar contraseña',
    submit: 'Conectar',
    submitting: 'Conectando…',
    privacyTitle: 'Tu contraseña no pasa por Lindero.',
    privacyMessage: 'Se guarda cifrada en este teléfono y solo se envía al portal.',
  },
  status: {
    connected: 'Conectada',
    rejected: 'Rechazada',
    expired: 'Vencida',
    checkedAt: 'Verificada el {{date}}',
    attemptedAt: 'Último intento: {{date}}',
  },
  expiredLogin: {
    title: 'Tu acceso a la Jurisdicción venció',
    message: 'El portal ya no acepta la contraseña guardada. Escribe la actual para continuar.',
  },
  disconnect: {
    action: 'Desconectar',
    title: '¿Desconectar tu cuenta?',
    message:
      'Borraremos tu usuario y tu contraseña de este teléfono. Los documentos descargados se conservan.',
    done: 'Credenciales borradas de este teléfono',
    failed: 'No pudimos borrar las credenciales. Inténtalo de nuevo.',
  },
  search: {
    label: 'Designación posicional',
    placeholder: '12 dígitos',
    submit: 'Buscar documentos',
    promptTitle: 'Busca por designación',
    promptMessage:
      'Escribe la designación posicional, o abre «Títulos y planos» desde una parcela.',
    loading: 'Consultando la Jurisdicción…',
    results: 'Documentos de {{designation}}',
    emptyTitle: 'Sin títulos ni planos',
    emptyMessage:
      'El portal no devolvió documentos para {{designation}}. Eso no significa que no existan: revisa los dígitos o consulta el Registro de Títulos.',
  },
  kinds: { title: 'Título', plan: 'Plano' },
  noDate: 'Fecha no informada',
  downloads: {
    section: 'Descargados',
    download: 'Descargar',
    downloadNamed: 'Descargar {{title}}',
    downloaded: 'Descargado',
    done: 'Descargado. Puedes abrirlo sin conexión.',
    copyFrom: 'Copia descargada el {{date}}',
    deleteNamed: 'Eliminar la descarga de {{title}}',
    delete: 'Eliminar',
    deleteTitle: '¿Eliminar esta descarga?',
    deleteMessage:
      '«{{title}}» se borrará de este teléfono. Puedes volver a descargarlo del portal.',
    deleteFailed: 'No pudimos eliminar la descarga. Inténtalo de nuevo.',
  },
  viewer: {
    loading: 'Abriendo el documento…',
    page: 'Página {{pageNumber}} de {{pageCount}}',
    share: 'Compartir',
    shareFailed: 'No pudimos compartir el documento. Inténtalo de nuevo.',
  },
  errors: {
    rejected: {
      title: 'La Jurisdicción rechazó estas credenciales',
      message:
        'Revisa el usuario y la contraseña. No los reintentamos, para no bloquear tu cuenta.',
    },
    session_expired: {
      title: 'La Jurisdicción cerró tu sesión',
      message: 'Inténtalo de nuevo para volver a entrar.',
    },
    forbidden: {
      title: 'Tu usuario no tiene acceso',
      message: 'La Jurisdicción no permite esta consulta con tu cuenta del portal.',
    },
    timeout: {
      title: 'La Jurisdicción está tardando demasiado',
      message: 'El portal no respondió a tiempo. Inténtalo de nuevo en un momento.',
    },
    unreachable: {
      title: 'No pudimos conectar con la Jurisdicción',
      message: 'Revisa tu conexión. El portal también puede estar fuera de servicio.',
    },
    invalid_response: {
      title: 'No pudimos leer la respuesta del portal',
      message: 'Inténtalo más tarde o consulta el portal de la Jurisdicción directamente.',
    },
    too_large: {
      title: 'La respuesta del portal es demasiado grande',
      message: 'Abre este documento en el portal de la Jurisdicción desde una computadora.',
    },
    storage: {
      title: 'No pudimos guardar en este teléfono',
      message: 'Libera espacio e inténtalo de nuevo.',
    },
  },
} as const;
