const fontUrls = import.meta.glob<string>(
  [
    '../assets/fonts/*.ttf',
    '../node_modules/@react-native-vector-icons/material-design-icons/fonts/*.ttf',
  ],
  {eager: true, exhaustive: true, import: 'default', query: '?url'},
);

/** Registers each font under its file name, as Android and iOS do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(fontUrls).map(([path, url]) => {
      const family = path.replace(/^.*\/|\.ttf$/g, '');
      const font = new FontFace(family, `url(${url})`);
      document.fonts.add(font);
      return font.load();
    }),
  );
}
