import pdfWorkerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewProps } from '../../../src/adapters/pdfView/types';

async function renderPages(uri: string, pixelWidth: number): Promise<HTMLCanvasElement[]> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = pdfWorkerUrl;
  const pdf = await getDocument(uri).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: pixelWidth / page.getViewport({ scale: 1 }).width });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function FakePdfView({ uri, backgroundColor, onLoad, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleError = useEffectEvent(onError);
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...canvases);
    onLoad();
  });

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri, window.innerWidth * window.devicePixelRatio).then(
      canvases => isCurrent && showPages(canvases),
      () => isCurrent && handleError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return <div ref={containerRef} className="pdf-view" style={{ backgroundColor }} />;
}
