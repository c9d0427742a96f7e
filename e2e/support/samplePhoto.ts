import sharp from 'sharp';

const PORTRAIT_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 90 120">
  <linearGradient id="backdrop" x2="1" y2="1">
    <stop stop-color="#cfe3e8"/><stop offset="1" stop-color="#8fb0bd"/>
  </linearGradient>
  <rect width="90" height="120" fill="url(#backdrop)"/>
  <path d="M24 54c0-33 42-33 42 0l2 28H22z" fill="#35241d"/>
  <path d="M6 120c0-26 14-35 39-35s39 9 39 35z" fill="#26395c"/>
  <path d="M38 68h14v18c-3 8-11 8-14 0z" fill="#d59f7e"/>
  <ellipse cx="45" cy="56" rx="15" ry="19" fill="#e8b795"/>
  <path d="M28 56c-2-32 36-32 34 0-3-6-6-10-11-14-5 6-15 9-23 14z" fill="#35241d"/>
</svg>`;

export function createSamplePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(PORTRAIT_SVG)).jpeg().toBuffer();
}
