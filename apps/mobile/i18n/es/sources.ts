export default {
  title: 'Fuentes y aviso legal',
  disclaimer: {
    title: 'Solo como referencia',
    unofficial:
      'Lindero es una app privada, no un producto oficial del Gobierno. Su información no sirve para trámites legales.',
    notShown:
      'No muestra propietarios, cargas, gravámenes ni litis. Antes de comprar, pide una certificación del estado jurídico en el Registro de Títulos y consulta a un agrimensor y a un abogado.',
    incomplete:
      'El mapa digital del Registro puede estar incompleto, y una zona «no verificada» no está libre de riesgo.',
    law1542NotCovered: 'Las parcelas de la Ley 1542 no están cubiertas.',
  },
  government: 'Datos del Gobierno',
  other: 'Mapas y créditos',
  credits: {
    registry: {
      name: 'Registro Inmobiliario',
      description:
        'Linderos, superficie y datos de cada parcela, de su consulta parcelaria pública.',
    },
    ministry: {
      name: 'Ministerio de Medio Ambiente y Recursos Naturales',
      description:
        'Sistema Nacional de Áreas Protegidas y zonas ambientales. Lindero calcula los solapes.',
    },
    googleMaps: {
      name: 'Google Maps',
      description:
        'Mapa de calles e imágenes de satélite. Pueden estar desplazadas unos metros respecto a los linderos.',
    },
    openStreetMap: {
      name: 'OpenStreetMap',
      description: 'Costa y frontera. © colaboradores de OpenStreetMap, licencia ODbL 1.0.',
    },
    geoNames: {
      name: 'GeoNames',
      description: 'Selección de nombres de lugares, licencia CC BY 4.0.',
    },
    fonts: {
      name: 'Tipografías',
      description:
        'Bricolage Grotesque, Plus Jakarta Sans y JetBrains Mono, licencia SIL Open Font License 1.1.',
    },
  },
  linkFailed: 'No se pudo abrir el enlace',
} as const;
