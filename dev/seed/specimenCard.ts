export const SPECIMEN_CARD_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="960" height="640">
  <rect width="960" height="640" fill="#5b4636"/>
  <g transform="rotate(-2 480 320)">
    <rect x="80" y="70" width="800" height="500" rx="32" fill="#e8edf3"/>
    <rect x="120" y="110" width="720" height="64" rx="12" fill="#27509b"/>
    <text x="144" y="155" font-family="sans-serif" font-size="34" font-weight="bold" fill="#fff">SPECIMEN ID</text>
    <rect x="120" y="210" width="230" height="300" rx="12" fill="#c3ccd9"/>
    <circle cx="235" cy="325" r="62" fill="#7d8aa0"/>
    <path d="M135 510a100 110 0 0 1 200 0z" fill="#7d8aa0"/>
    <path d="M400 240h360M400 320h280M400 400h400M400 480h200" stroke="#9aa6b8" stroke-width="26" stroke-linecap="round"/>
  </g>
</svg>`;
