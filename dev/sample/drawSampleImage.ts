import {SAMPLE_PHOTO_SIZE} from './samplePhotos';

// A wire, its swage and a turnbuckle, above a deck.
const createSvg = (isMarked: boolean): string => `
<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <defs>
    <linearGradient id="sea" x2="0" y2="1">
      <stop stop-color="#a9c9e4"/><stop offset=".42" stop-color="#e2ecf2"/>
      <stop offset=".45" stop-color="#4f7d96"/><stop offset="1" stop-color="#2b5068"/>
    </linearGradient>
    <linearGradient id="steel">
      <stop stop-color="#59616a"/><stop offset=".3" stop-color="#f4f6f8"/>
      <stop offset=".6" stop-color="#a7afb7"/><stop offset="1" stop-color="#454c54"/>
    </linearGradient>
    <pattern id="strands" width="16" height="16" patternUnits="userSpaceOnUse" patternTransform="rotate(18)">
      <rect width="3" height="16" fill="#30363c" opacity=".6"/>
    </pattern>
  </defs>
  <rect width="1200" height="900" fill="url(#sea)"/>
  <path d="M0 760 1200 680V900H0Z" fill="#e9e5da"/>
  <path d="M0 760 1200 680" stroke="#9a6b3c" stroke-width="34"/>
  <g transform="rotate(7 600 450)" fill="url(#steel)">
    <rect x="566" y="-60" width="68" height="340"/>
    <rect x="566" y="-60" width="68" height="340" fill="url(#strands)"/>
    <rect x="576" y="540" width="48" height="260"/>
    <rect x="546" y="260" width="108" height="310" rx="22"/>
    <rect x="536" y="650" width="128" height="340" rx="44" fill="none" stroke="url(#steel)" stroke-width="36"/>
    <path d="M588 266q-6 50 4 104" fill="none" stroke="#9a5a24" stroke-width="9" stroke-linecap="round" opacity=".55"/>
  </g>
  ${isMarked ? '<circle cx="612" cy="320" r="130" fill="none" stroke="#f01818" stroke-width="10"/>' : ''}
</svg>`;

export const drawSampleImage = async (
  isMarked: boolean,
  width: number,
): Promise<Blob> => {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(createSvg(isMarked))}`;
  await image.decode();
  const height = (width * SAMPLE_PHOTO_SIZE.height) / SAMPLE_PHOTO_SIZE.width;
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});
};
