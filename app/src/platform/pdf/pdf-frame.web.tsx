// Without the phone's eager import, which would move the engine into every visitor's first load.
export { PdfCanvas as default } from './pdf-canvas';
