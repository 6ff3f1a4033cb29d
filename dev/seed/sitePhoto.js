import times from 'lodash-es/times.js';
import sharp from 'sharp';

const SKY_COLORS = [
  ['#6FA8DC', '#E4EEF5'],
  ['#7E93B8', '#F7D3A4'],
  ['#98A3AE', '#DDE1E4'],
];

const drawRepeated = (count, drawItem) => times(count, drawItem).join('');

const drawBackground = () => `
  <rect x="-100" y="-100" width="1160" height="1000" fill="url(#sky)"/>
  ${drawRepeated(11, index => {
    const top = 470 + ((index * 137) % 190);
    return `<rect x="${index * 104 - 90}" y="${top}" width="92" height="500" fill="#A5B2BF"/>`;
  })}
  <g fill="#8B8782">
    ${drawRepeated(6, index => `<rect x="470" y="${330 + index * 88}" width="590" height="16"/>`)}
    ${drawRepeated(6, index => `<rect x="${484 + index * 108}" y="290" width="16" height="560"/>`)}
  </g>
  <g fill="none" stroke="#E3A410" stroke-width="6">
    <path d="M230 850V150h36v700M90 190h680v26H90zM248 100L110 190M248 100l400 90M248 100v50"/>
    <path stroke-width="3" d="M230 216${drawRepeated(9, () => 'l36 35l-36 35')}"/>
  </g>
  <path d="M640 216v60M590 280h100" stroke="#3D3A37" stroke-width="5"/>
  <rect x="-100" y="840" width="1160" height="560" fill="url(#ground)"/>
  ${drawRepeated(90, index => {
    const [x, y] = [(index * 211) % 1000, 880 + ((index * index * 31) % 440)];
    return `<ellipse cx="${x}" cy="${y}" rx="${4 + (index % 6)}" ry="3" opacity="0.14"/>`;
  })}`;

const drawGate = () => `
  <g stroke="#C5CBD0" stroke-width="14" fill="url(#mesh)">
    <rect x="-80" y="520" width="545" height="540"/>
    <rect x="495" y="520" width="545" height="540"/>
  </g>
  <rect x="140" y="620" width="210" height="200" rx="8" fill="#FAFAF7"/>
  <path d="M245 648l80 142H165z" fill="#F7C600" stroke="#222" stroke-width="9"/>
  <path d="M245 698v48m0 12v14" stroke="#222" stroke-width="13"/>
  <ellipse cx="480" cy="770" rx="52" ry="18" fill="none" stroke="#555B60" stroke-width="11"
    stroke-dasharray="17 4"/>`;

const drawContainer = () => `
  <ellipse cx="480" cy="1085" rx="430" ry="34" opacity="0.25"/>
  <rect x="120" y="420" width="720" height="660" fill="#27608F" stroke="#1A4263" stroke-width="22"/>
  <g fill="#1F5079">
    ${drawRepeated(5, index => `<path d="M155 ${470 + index * 120}h295v62H155zm355 0h295v62H510z"/>`)}
  </g>
  <path d="M480 420v660" stroke="#11293D" stroke-width="9"/>
  <path d="M250 425v650M410 425v650M550 425v650M710 425v650M250 850h80M710 850h-80M410 775h140"
    stroke="#BCC4CA" stroke-width="13"/>`;

const drawPadlock = () => `
  <path d="M458 820v-28a22 22 0 0 1 44 0v28" fill="none" stroke="#E9ECEE" stroke-width="11"/>
  <rect x="438" y="816" width="84" height="104" rx="14" fill="#A63A17"/>
  ${drawRepeated(9, index => {
    const [x, y] = [458 + (index % 3) * 22, 846 + Math.floor(index / 3) * 22];
    return `<circle cx="${x}" cy="${y}" r="6" fill="#F3C9B8"/>`;
  })}`;

const drawCone = x => `
  <g transform="translate(${x} 1010)">
    <path d="M-12 0h24l44 170h22v18H-78v-18h22z" fill="#F0641E"/>
    <path d="M-27 58h54l11 42h-76z" fill="#FAFAF7"/>
  </g>`;

const SCENES = { gate: drawGate, container: drawContainer };

/** Returns a 960 x 1280 JPEG in base64. `variantIndex` varies the light, the angle and the props. */
const renderSitePhoto = async (sceneName, variantIndex) => {
  const [zenithColor, horizonColor] = SKY_COLORS[variantIndex % SKY_COLORS.length];
  const tiltDegrees = ((variantIndex * 3 + 1) % 5) - 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="960" height="1280">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="${zenithColor}"/><stop offset="1" stop-color="${horizonColor}"/>
      </linearGradient>
      <linearGradient id="ground" x2="0" y2="1">
        <stop stop-color="#B3A38C"/><stop offset="1" stop-color="#77695A"/>
      </linearGradient>
      <pattern id="mesh" width="34" height="34" patternUnits="userSpaceOnUse">
        <path d="M0 0l34 34M34 0L0 34" stroke="#5E666C" stroke-width="2.5"/>
      </pattern>
      <g transform="rotate(${tiltDegrees} 480 640)">
        ${drawBackground()}
        ${SCENES[sceneName]()}
        ${drawPadlock()}
        ${drawCone(820 - ((variantIndex * 290) % 720))}
      </g>
    </svg>`;
  const jpeg = await sharp(Buffer.from(svg.trim())).jpeg({ quality: 75 }).toBuffer();
  return jpeg.toString('base64');
};

export { renderSitePhoto };
