/** The fake portal's documents: for any designation, two PDFs and a plan scanned as page images. */
import { renderPdf } from '../../scripts/render-pdf';

/** The annulled sample parcel has no documents. */
export const DESIGNATION_WITHOUT_DOCUMENTS = '400422102325';

const PAGE_IMAGE_SCALE = 2;

interface Template {
  prefix: string;
  type: 'title' | 'plan';
  name: string;
  issuedOn: string | null;
  pageCount: number;
  isScanned: boolean;
}

export interface PortalDocument extends Template {
  id: string;
  designation: string;
}

const TEMPLATES: Template[] = [
  {
    prefix: 'CT',
    type: 'title',
    name: 'Certificado de Título',
    issuedOn: '2018-06-15',
    pageCount: 2,
    isScanned: false,
  },
  {
    prefix: 'PI',
    type: 'plan',
    name: 'Plano individual de deslinde',
    issuedOn: '2018-03-02',
    pageCount: 2,
    isScanned: true,
  },
  {
    prefix: 'PG',
    type: 'plan',
    name: 'Plano general de subdivisión y servidumbre de paso',
    issuedOn: null,
    pageCount: 1,
    isScanned: false,
  },
];

const STYLE = `
@page { margin: 0; }
body { margin: 0; font: 17px/1.6 Georgia, serif; color: #23313f; }
section { box-sizing: border-box; height: 10.95in; padding: 0.45in; break-inside: avoid; }
article { box-sizing: border-box; height: 100%; padding: 0.4in 0.55in; border: 6px double; }
h1, header, footer { text-align: center; }
h1 { font-size: 30px; line-height: 1.25; }
header, footer { font-size: 13px; letter-spacing: 2px; }
footer { margin-top: 36px; color: #b9322a; }
table { width: 100%; margin: 28px 0; border-collapse: collapse; }
td { padding: 8px 14px; border: 1px solid; }`;

const BODIES = {
  title: `<p>Este documento ficticio ocupa el lugar de un certificado de título. Sirve para probar
    la consulta, la lectura y la descarga de documentos, y no acredita ningún derecho.</p>
    <p>Ningún dato de esta página procede del Registro Inmobiliario.</p>`,
  plan: `<svg viewBox="0 0 600 430" fill="none" stroke="currentColor">
    <path d="M20 150 580 0M60 430 600 275M20 110 430 0" stroke-dasharray="8 6"/>
    <path d="M150 115 385 52 465 165 460 315 228 382Z" stroke-width="3"/>
    <path d="M50 330v-70m-10 20 10-20 10 20" stroke-width="2"/></svg>`,
};

export function listDocuments(designation: string): PortalDocument[] {
  if (!/^\d{12}$/.test(designation) || designation === DESIGNATION_WITHOUT_DOCUMENTS) return [];
  return TEMPLATES.map((template) => ({
    ...template,
    id: `${template.prefix}-${designation}`,
    designation,
  }));
}

export function findDocument(id: string): PortalDocument | undefined {
  return listDocuments(id.slice(-12)).find((document) => document.id === id);
}

function buildHtml({ type, name, designation, pageCount }: PortalDocument): string {
  const pages = Array.from(
    { length: pageCount },
    (_, index) => `<section><article>
      <header>PORTAL DE PRUEBA</header>
      <h1>${name}</h1>
      <table>
        <tr><td>Designación posicional</td><td>${designation}</td></tr>
        <tr><td>Hoja</td><td>${index + 1} de ${pageCount}</td></tr>
      </table>
      ${BODIES[type]}
      <footer>MUESTRA SIN VALOR LEGAL</footer>
    </article></section>`,
  );
  return `<!doctype html><html><head><style>${STYLE}</style></head><body>${pages.join('')}</body></html>`;
}

/** Returns one PDF, or one PNG a page for a scanned document. */
export async function renderFiles(document: PortalDocument): Promise<Buffer[]> {
  const pdfBytes = await renderPdf(buildHtml(document));
  if (!document.isScanned) return [pdfBytes];

  const { pdf } = await import('pdf-to-img');
  const images: Buffer[] = [];
  for await (const image of await pdf(pdfBytes, { scale: PAGE_IMAGE_SCALE })) images.push(image);
  return images;
}
