import { readFileSync } from 'node:fs';

export const ICON_COLORS = {
  gradientStart: '#C94F00',
  gradientEnd: '#CE2169',
  foreground: '#FFFFFF',
};

const logoSvg = readFileSync('assets/logo.svg', 'utf8');

function readLogoAttribute(name: string): string {
  const value = new RegExp(` ${name}="([^"]+)"`).exec(logoSvg)?.[1];
  if (!value) {
    throw new Error(`assets/logo.svg has no ${name} attribute`);
  }
  return value;
}

/** One stroked path in a viewport of 48 by 48. */
export const logo = {
  pathData: readLogoAttribute('d'),
  color: readLogoAttribute('stroke'),
  strokeWidth: readLogoAttribute('stroke-width'),
  svg: logoSvg,
};

/** The logo on the gradient. A `cornerRadius` of 24 gives a circle. */
export function buildAppIconSvg(cornerRadius: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
  <linearGradient id="background">
    <stop stop-color="${ICON_COLORS.gradientStart}"/>
    <stop stop-color="${ICON_COLORS.gradientEnd}" offset="1"/>
  </linearGradient>
  <rect width="48" height="48" rx="${cornerRadius}" fill="url(#background)"/>
  <path d="${logo.pathData}" transform="translate(6 6) scale(0.75)" fill="none"
    stroke="${ICON_COLORS.foreground}" stroke-width="${logo.strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
}

interface VectorDrawableOptions {
  sizeDp: number;
  logoScale: number;
  color: string;
}

/** Moves the logo's ring, at y = 26, towards the centre of a launcher's circular mask. */
export function buildVectorDrawable({
  sizeDp,
  logoScale,
  color,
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
            android:strokeColor="${color}"
            android:strokeWidth="${logo.strokeWidth}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
`;
}
