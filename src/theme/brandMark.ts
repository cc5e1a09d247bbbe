/** The Chalkline mark in a 100 × 100 box: a chalk line climbing through three holds. */
export const BRAND_MARK = {
  pathData: 'M38 81C52 81 62 76 68 65M65 44C60 36 56 30 50 25',
  circles: [
    { x: 25, y: 81, radius: 12 },
    { x: 73, y: 54, radius: 12 },
    { x: 39, y: 19, radius: 12 },
  ],
};

export function buildBrandMarkSvg(lineColor = '#FFFFFF', holdColor = '#1ABC9C'): string {
  const circles = BRAND_MARK.circles.map(
    ({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" fill="none">
    <path d="${BRAND_MARK.pathData}" stroke="${lineColor}" stroke-width="7" stroke-linecap="round"/>
    <g stroke="${holdColor}" stroke-width="7">${circles.join('')}</g>
  </svg>`;
}
