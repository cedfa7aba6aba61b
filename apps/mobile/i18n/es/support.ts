export default {
  title: 'Soporte',
  heading: '¿En qué te ayudamos?',
  replyTo: 'Te responderemos a {{email}}.',
  priority: {
    title: 'Soporte prioritario.',
    message: 'Con el plan Profesional, tu mensaje se atiende primero.',
  },
  messageLabel: 'Mensaje',
  messagePlaceholder: 'Cuéntanos qué pasó. Si es sobre una parcela, incluye su designación.',
  messageTooLong: 'El mensaje tiene {{length}} caracteres y el máximo es {{limit}}.',
  attachments: {
    label: 'Imágenes (opcional)',
    hint: 'Hasta {{limit}} imágenes JPG, PNG o WebP de {{megabytes}} MB cada una.',
    add: 'Añadir',
    addLabel: 'Añadir imagen',
    image: 'Imagen {{number}}',
    remove: 'Quitar la imagen {{number}}',
    errors: {
      tooLarge: 'No se añadió una imagen que pesa más de {{megabytes}} MB.',
      unsupportedType: 'No se añadió un archivo que no es JPG, PNG ni WebP.',
      tooMany: 'Solo caben {{limit}} imágenes; las demás no se añadieron.',
      unreadable: 'No se pudo añadir la imagen. Prueba con otra.',
    },
  },
  send: 'Enviar mensaje',
  failed: 'No se envió; tu mensaje sigue aquí.',
  draftNotSaved: 'No se pudo guardar el borrador. Envíalo antes de cerrar la app.',
  sent: {
    title: 'Mensaje enviado',
    priority: 'Lo marcamos como prioritario. Te responderemos a {{email}}.',
    done: 'Listo',
  },
} as const;
