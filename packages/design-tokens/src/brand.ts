/** The mark, a porch roof over an arched door, drawn on a rounded square tile. */
export const brand = {
  name: 'Serambi',
  viewBox: '0 0 64 64',
  tileSize: 64,
  tileRadius: 18,
  tileColor: '#C9353B',
  markColor: '#FFFFFF',
  roofPath:
    'M30.7 11.6a2 2 0 0 1 2.6 0C39 17 45.5 22 53.3 25.7c1.6.8 1.1 3.1-.7 3.1H11.4c-1.8 0-2.3-2.3-.7-3.1C18.5 22 25 17 30.7 11.6Z',
  doorPath:
    'M17.5 32h29a1 1 0 0 1 1 1v16.5a2 2 0 0 1-2 2H39.5a1 1 0 0 1-1-1V43a6.5 6.5 0 0 0-13 0v7.5a1 1 0 0 1-1 1H18.5a2 2 0 0 1-2-2V33a1 1 0 0 1 1-1Z',
} as const;

/** The tile and mark as a standalone SVG document. */
export const brandSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${brand.viewBox}"><rect width="${brand.tileSize}" height="${brand.tileSize}" rx="${brand.tileRadius}" fill="${brand.tileColor}"/><path fill="${brand.markColor}" d="${brand.roofPath}${brand.doorPath}"/></svg>`;
