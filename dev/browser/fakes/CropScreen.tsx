import { useLayoutEffect, useRef, useState, type PointerEvent } from 'react';
import type { CropLabels } from '../../../src/adapters/photoPicker/types';

/** A square of the source image, in its pixels. */
export interface CropRegion {
  centerX: number;
  centerY: number;
  size: number;
}

interface CropScreenProps {
  image: HTMLImageElement;
  labels: CropLabels;
  onClose(region: CropRegion | null): void;
}

const MAX_ZOOM = 4;

function clampCenter(center: number, regionSize: number, imageSize: number): number {
  return Math.min(Math.max(center, regionSize / 2), imageSize - regionSize / 2);
}

export function CropScreen({ image, labels, onClose }: CropScreenProps) {
  const { naturalWidth: width, naturalHeight: height } = image;
  const maxSize = Math.min(width, height);
  const [region, setRegion] = useState({ centerX: width / 2, centerY: height / 2, size: maxSize });
  const [maskSize, setMaskSize] = useState(0);
  const maskRef = useRef<HTMLDivElement>(null);
  const scale = maskSize / region.size;

  useLayoutEffect(() => setMaskSize(maskRef.current?.offsetWidth ?? 0), []);

  function updateRegion({ centerX, centerY, size }: CropRegion) {
    setRegion({
      centerX: clampCenter(centerX, size, width),
      centerY: clampCenter(centerY, size, height),
      size,
    });
  }

  function handlePointerMove({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons !== 0) {
      updateRegion({
        centerX: region.centerX - movementX / scale,
        centerY: region.centerY - movementY / scale,
        size: region.size,
      });
    }
  }

  const imageStyle = {
    width: width * scale,
    translate: `${-region.centerX * scale}px ${-region.centerY * scale}px`,
  };

  return (
    <>
      <div className="crop-viewport" onPointerMove={handlePointerMove}>
        <img src={image.src} alt="" style={imageStyle} />
        <div className="crop-mask" ref={maskRef} />
      </div>
      <input
        className="crop-zoom"
        type="range"
        aria-label="Zoom"
        min={1}
        max={MAX_ZOOM}
        step="any"
        defaultValue={1}
        onChange={event => updateRegion({ ...region, size: maxSize / event.target.valueAsNumber })}
      />
      <footer>
        <button onClick={() => onClose(null)}>{labels.cancel}</button>
        <button className="primary" onClick={() => onClose(region)}>
          {labels.confirm}
        </button>
      </footer>
    </>
  );
}
