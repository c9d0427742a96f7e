import { useMemo } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './types';

const FIT_WIDTH = 0;
const PAGE_SPACING = 12;
const MAX_SCALE = 4;

// The caller shows its own placeholder until `onLoad`. The library's default is a percentage.
function renderNothing() {
  return <></>;
}

export function NativePdfView({ uri, backgroundColor, onLoad, onError }: PdfViewProps) {
  // Android reloads the document whenever a native prop changes, and can crash if it is drawing.
  const source = useMemo(() => ({ uri }), [uri]);
  const style = useMemo(() => ({ flex: 1, backgroundColor }), [backgroundColor]);

  return (
    <Pdf
      source={source}
      style={style}
      fitPolicy={FIT_WIDTH}
      spacing={PAGE_SPACING}
      maxScale={MAX_SCALE}
      enableDoubleTapZoom
      trustAllCerts={false}
      renderActivityIndicator={renderNothing}
      onLoadComplete={() => onLoad()}
      onError={() => onError()}
    />
  );
}
