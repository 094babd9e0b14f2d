import { FONTS } from '@/constants/fonts';

// In a browser, each font's asset is its address.
for (const [family, address] of Object.entries(FONTS)) {
  const face = new FontFace(family, `url(${JSON.stringify(address)})`);
  document.fonts.add(face);
  face.load().catch(() => undefined);
}

/** A browser lays the first screen out while its fonts arrive. */
export function useFontsReady(): boolean {
  return true;
}
