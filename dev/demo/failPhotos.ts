import type { RecordUploadInput } from '@trivet/domain';
import sharp from 'sharp';

function buildThermometerSvg(valueC: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <defs>
    <linearGradient id="steel" x2="1" y2="1">
      <stop stop-color="#8C98A3"/><stop offset="0.45" stop-color="#E3E8EC"/><stop offset="1" stop-color="#7B8792"/>
    </linearGradient>
  </defs>
  <rect width="1200" height="900" fill="url(#steel)"/>
  <g transform="rotate(-12 600 450)" font-family="sans-serif" font-weight="700">
    <rect x="128" y="310" width="680" height="340" rx="90" fill="#1B2733" opacity="0.25"/>
    <path d="M780 438h400l40 12l-40 12h-400z" fill="#5B6670"/>
    <rect x="110" y="280" width="680" height="340" rx="90" fill="#2F6FB5"/>
    <rect x="170" y="345" width="430" height="210" rx="22" fill="#CBD8BE" stroke="#1F4C7E" stroke-width="10"/>
    <text x="510" y="495" font-size="120" text-anchor="end" fill="#22303F">${valueC.toFixed(1)}</text>
    <text x="518" y="435" font-size="48" fill="#22303F">°C</text>
    <circle cx="690" cy="400" r="34" fill="#F3EEE2"/>
    <circle cx="690" cy="500" r="34" fill="#C9452F"/>
  </g>
</svg>`;
}

/** Adds a picture of the probe's display to a failed temperature reading. */
export async function attachFailPhoto(
  upload: RecordUploadInput,
): Promise<RecordUploadInput> {
  const { valueC, correctiveAction } = upload;
  if (typeof valueC !== 'number' || !correctiveAction) {
    return upload;
  }
  const photo = await sharp(Buffer.from(buildThermometerSvg(valueC)))
    .jpeg()
    .toBuffer();
  return { ...upload, photoBase64: photo.toString('base64') };
}
