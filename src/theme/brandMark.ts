/** The Chalkline mark in a 100 × 100 box: a chalk line climbing through three holds. */
export function buildBrandMarkSvg(lineColor = '#FFFFFF', holdColor = '#1ABC9C'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" fill="none">
    <path d="M38 81C52 81 62 76 68 65M65 44C60 36 56 30 50 25" stroke="${lineColor}" stroke-width="7" stroke-linecap="round"/>
    <g stroke="${holdColor}" stroke-width="7">
      <circle cx="25" cy="81" r="12"/>
      <circle cx="73" cy="54" r="12"/>
      <circle cx="39" cy="19" r="12"/>
    </g>
  </svg>`;
}
