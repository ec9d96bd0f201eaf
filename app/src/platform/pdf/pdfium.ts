// This build holds its WebAssembly inline: a phone's web view has no server to fetch it from.
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium/browser/base64';
import { toByteArray } from 'base64-js';

/** In pixels, whatever size a page claims to be. */
const LONG_EDGE = { min: 800, max: 3000 };

/** Each file gets an engine of its own, so that nothing of it outlasts its viewer. */
export async function openPdf(base64: string): Promise<PDFiumDocument> {
  const engine = await PDFiumLibrary.init({ disableBase64Warning: true });
  return engine.loadDocument(toByteArray(base64));
}

/** Only pixels come out: a file's scripts and links never reach the browser. */
export async function drawPage(
  pdf: PDFiumDocument,
  view: { page: number; turns: number },
  canvas: HTMLCanvasElement,
) {
  const page = pdf.getPage(view.page - 1);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  // Browsers shrink a much larger picture crudely, and thin strokes get lost.
  const wanted = 2.5 * canvas.clientWidth * devicePixelRatio;
  const longEdge = Math.min(Math.max(wanted, LONG_EDGE.min), LONG_EDGE.max);
  const { data, width, height } = await page.render({
    scale: longEdge / Math.max(originalWidth, originalHeight),
    renderFormFields: true,
  });

  const upright = Object.assign(document.createElement('canvas'), { width, height });
  const pixels = new ImageData(new Uint8ClampedArray(data), width, height);
  upright.getContext('2d')?.putImageData(pixels, 0, 0);

  [canvas.width, canvas.height] = view.turns % 2 ? [height, width] : [width, height];
  const context = canvas.getContext('2d');
  context?.translate(canvas.width / 2, canvas.height / 2);
  context?.rotate((view.turns * Math.PI) / 2);
  context?.drawImage(upright, -width / 2, -height / 2);
}
