import { readFileSync } from 'node:fs';
import { colors } from '../src/theme/colors';

const logoSvg = readFileSync('assets/logo.svg', 'utf8');

function readLogoAttribute(name: string): string {
  const value = new RegExp(` ${name}="([^"]+)"`).exec(logoSvg)?.[1];
  if (!value) {
    throw new Error(`assets/logo.svg has no ${name} attribute`);
  }
  return value;
}

/** One stroked path in a viewport of 48 by 48. */
const logo = {
  pathData: readLogoAttribute('d'),
  strokeWidth: readLogoAttribute('stroke-width'),
};

function buildSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">${content}</svg>`;
}

function drawGradient(cornerRadius: number): string {
  return `<linearGradient id="background">
      <stop stop-color="${colors.gradientStart}"/>
      <stop stop-color="${colors.gradientEnd}" offset="1"/>
    </linearGradient>
    <rect width="48" height="48" rx="${cornerRadius}" fill="url(#background)"/>`;
}

function drawLogo(scale: number): string {
  return `<path d="${logo.pathData}" fill="none"
    transform="translate(24 24) scale(${scale}) translate(-24 -24)"
    stroke="${colors.inverseText}" stroke-width="${logo.strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export const launchLogoSvg = buildSvg(drawLogo(1));
export const launchBackgroundSvg = buildSvg(drawGradient(0));

/** A `cornerRadius` of 24 gives a circle. */
export function buildAppIconSvg(cornerRadius: number): string {
  return buildSvg(drawGradient(cornerRadius) + drawLogo(0.75));
}

interface VectorDrawableOptions {
  sizeDp: number;
  logoScale: number;
}

/** Moves the logo's ring, at y = 26, towards the centre of a launcher's circular mask. */
export function buildVectorDrawable({
  sizeDp,
  logoScale,
}: VectorDrawableOptions): string {
  return `<!-- Generated from assets/logo.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:pivotX="24"
        android:pivotY="26"
        android:scaleX="${logoScale}"
        android:scaleY="${logoScale}"
        android:translateY="-1.25">
        <path
            android:pathData="${logo.pathData}"
            android:strokeColor="${colors.inverseText}"
            android:strokeWidth="${logo.strokeWidth}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
`;
}
