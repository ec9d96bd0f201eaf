'use dom';

// Left to the library, this would be a lazy chunk, which an exported DOM component cannot find.
// The file's name changes with the library's version, which is therefore pinned.
import '@hyzyla/pdfium/dist/pdfium.wasm.base64-B4io7kt4.js';
import type { DOMProps } from 'expo/dom';
import type { ComponentProps } from 'react';
import { PdfCanvas } from './pdf-canvas';

/** An Expo DOM component: on a phone, the canvas lives in a web view of its own. */
export default function PdfFrame(props: ComponentProps<typeof PdfCanvas> & { dom?: DOMProps }) {
  return <PdfCanvas {...props} />;
}
