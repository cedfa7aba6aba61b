export default {
  back: 'Volver',
  cancel: 'Cancelar',
  close: 'Cerrar',
  retry: 'Reintentar',
  loading: 'Cargando',
  tabs: { map: 'Mapa', search: 'Buscar', parcels: 'Parcelas', account: 'Cuenta' },
  plans: { free: 'Gratis', basic: 'Básico', professional: 'Profesional' },
  offlineBanner: 'Sin conexión. Tus parcelas siguen disponibles.',
  expiredBanner: 'Tu sesión venció.',
  signInAgain: 'Iniciar sesión',
  goToMap: 'Ir al mapa',
  crash: {
    title: 'Algo salió mal',
    message: 'No pudimos mostrar esta pantalla. Tus parcelas guardadas están a salvo.',
  },
  notFound: {
    title: 'Esta pantalla no existe',
    message: 'El enlace que abriste está incompleto o ya no es válido.',
  },
} as const;
