export default {
  diagramLabel: 'Diagrama de la parcela, con {{sideCount}} lados',
} as const;
