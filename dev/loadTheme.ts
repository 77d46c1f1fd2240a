import { colors, fonts } from '../src/theme';
import './preview.css';

const fontUrls = import.meta.glob<string>('../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

// Bricolage Grotesque lacks Greek letters and some superscripts. A phone falls back to its system
// sans-serif; a browser would use a serif unless the family has a second face.
const FALLBACK_SOURCE = ['Arial', 'Roboto', 'DejaVu Sans', 'Liberation Sans']
  .map(name => `local('${name}')`)
  .join(', ');

/** Exposes the theme's colours to `preview.css` and loads the app's fonts. */
export async function loadTheme(): Promise<void> {
  for (const [name, value] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
  const faces = Object.values(fonts).map(family => {
    const face = new FontFace(family, `url(${fontUrls[`../assets/fonts/${family}.ttf`]})`);
    // Among the faces of one family, the last one added is tried first.
    document.fonts.add(new FontFace(family, FALLBACK_SOURCE)).add(face);
    return face;
  });
  await Promise.all(faces.map(face => face.load()));
}
