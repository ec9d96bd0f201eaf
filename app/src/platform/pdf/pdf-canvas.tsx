import type { PDFiumDocument } from '@hyzyla/pdfium/browser/base64';
import { useEffect, useEffectEvent, useRef } from 'react';
import { drawPage, openPdf } from './pdfium';

export interface PdfProps {
  label: string;
  /** From 1. */
  page: number;
  /** 1 fits the width. */
  zoom: number;
  /** Quarter turns clockwise. */
  turns: number;
  onDrawn: (pageCount: number) => void;
  onFail: () => void;
}

type Props = PdfProps & { readBase64: () => Promise<string> };

export function PdfCanvas({ label, page, zoom, turns, readBase64, onDrawn, onFail }: Props) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const opened = useRef<Promise<PDFiumDocument>>(null);

  const draw = useEffectEvent(async (view: { page: number; turns: number }) => {
    try {
      opened.current ??= readBase64().then(openPdf);
      const pdf = await opened.current;
      if (canvas.current) await drawPage(pdf, view, canvas.current);
      onDrawn(pdf.getPageCount());
    } catch {
      onFail();
    }
  });
  useEffect(() => void draw({ page, turns }), [page, turns, zoom]);

  return (
    <div
      role="img"
      aria-label={label}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
    >
      <canvas ref={canvas} style={{ display: 'block', width: `${zoom * 100}%` }} />
    </div>
  );
}
