import type { CaptureView } from '@/services/viewCapture';

const PIXEL_RATIO = 3;

/** Draws the SVG layers inside the view, which is a DOM element in the browser. */
export const captureSvgView: CaptureView = async (view) => {
  if (!(view instanceof HTMLElement)) throw new Error('view is not a DOM element');
  const canvas = document.createElement('canvas');
  canvas.width = view.clientWidth * PIXEL_RATIO;
  canvas.height = view.clientHeight * PIXEL_RATIO;
  for (const svg of Array.from(view.querySelectorAll('svg'))) {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
    await image.decode();
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  }
  return canvas.toDataURL('image/png');
};
