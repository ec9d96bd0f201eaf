import { fromByteArray } from 'base64-js';
import type { PdfProps } from './pdf-canvas';
import PdfFrame from './pdf-frame';

/** Shows one page of a PDF from memory, filling its parent. */
export default function PdfView({ file, ...props }: PdfProps & { file: ArrayBuffer }) {
  // A function, because a phone sends plain props to its web view again on every render.
  const readBase64 = () => Promise.resolve(fromByteArray(new Uint8Array(file)));
  return <PdfFrame {...props} readBase64={readBase64} dom={{ nestedScrollEnabled: true }} />;
}
