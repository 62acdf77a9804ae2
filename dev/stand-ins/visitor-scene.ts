export const SCENE_SIZE = { width: 960, height: 720 };

export const VISITORS = {
  friend: {
    skin: '#F0C09A',
    hair: '#2B2220',
    shirt: '#E9A23B',
    hasLongHair: true,
    isCourier: false,
  },
  courier: {
    skin: '#C68B5E',
    hair: '#1F1B1A',
    shirt: '#1E8E6A',
    hasLongHair: false,
    isCourier: true,
  },
  uncle: {
    skin: '#E3B189',
    hair: '#B9BDC4',
    shirt: '#3E6FB0',
    hasLongHair: false,
    isCourier: false,
  },
};
export type Visitor = (typeof VISITORS)['friend'];

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawTower(x: number, y: number, fill: string): string {
  const windows = repeatShape(
    32,
    (index) =>
      `<rect x="${x + 16 + (index % 4) * 32}" y="${y + 22 + Math.floor(index / 4) * 44}" width="20" height="24" rx="3"/>`,
  );
  return `<rect x="${x}" y="${y}" width="148" height="480" rx="8" fill="${fill}"/>
    <g fill="#8FB4CE" opacity=".55">${windows}</g>`;
}

function drawStreet(seconds: number): string {
  const cloudX = ((seconds * 9 + 520) % 1300) - 200;
  const taxiX = ((seconds * 210 + 380) % 2600) - 300;
  const trees = repeatShape(
    9,
    (index) =>
      `<circle cx="${index * 120 + Math.sin(seconds + index) * 3}" cy="${432 + (index % 3) * 16}" r="84" fill="${index % 2 ? '#5FAE7F' : '#48996C'}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8CC6EE"/><stop offset=".7" stop-color="#FDEBD8"/></linearGradient>
    <rect width="960" height="720" fill="url(#sky)"/>
    <path transform="translate(${cloudX} 96)" d="M0 0a26 26 0 0 1 30-32 42 42 0 0 1 80-6 28 28 0 0 1 38 38Z" fill="#FFF" opacity=".85"/>
    ${drawTower(20, 110, '#F6E7DC')}${drawTower(196, 50, '#FFF6EE')}
    ${drawTower(604, 128, '#F6E7DC')}${drawTower(782, 70, '#FFF6EE')}${trees}
    <path d="M0 490h960v96H0Z" fill="#7C8594"/>
    <path d="M0 540h960" stroke="#FFF" stroke-width="4" stroke-dasharray="46 38" opacity=".7"/>
    <g transform="translate(${taxiX} 470)">
      <path d="M0 46V26q0-12 30-15l26-28h78l32 28q36 3 36 20v15Z" fill="#2F7FD0"/>
      <path d="m62-9-17 20h106L129-9Z" fill="#D9EEFB"/>
      <circle cx="44" cy="46" r="16" fill="#27303D"/><circle cx="158" cy="46" r="16" fill="#27303D"/>
    </g>
    <path d="M0 586h960v134H0Z" fill="#E4D8CC"/><path d="M0 586h960v12H0Z" fill="#C9BCAE"/>`;
}

function drawHead({ skin, hair, shirt, isCourier }: Visitor, seconds: number): string {
  const eyeRadius = seconds % 3.7 > 3.55 ? 1 : 8;
  const gaze = Math.sin(seconds * 0.6) * 4;
  const cap = `<path d="M-82-36c0-104 164-104 164 0Z" fill="${shirt}"/>
    <path d="M-92-30q92-44 184 0-92-16-184 0Z" fill="#12604A" stroke="#12604A" stroke-width="10" stroke-linejoin="round"/>`;
  return `<g fill="${skin}"><circle cx="-77" cy="10" r="15"/><circle cx="77" cy="10" r="15"/><ellipse rx="77" ry="92"/></g>
    <path d="M-80 2C-100-130 100-130 80 2 70-30 52-48 30-58 0-36-56-52-80 2Z" fill="${hair}"/>
    <g transform="translate(${gaze} 0)">
      <g fill="#E4705F" opacity=".25"><circle cx="-46" cy="34" r="14"/><circle cx="46" cy="34" r="14"/></g>
      <g fill="#2B2220"><ellipse cx="-29" cy="6" rx="6.5" ry="${eyeRadius}"/><ellipse cx="29" cy="6" rx="6.5" ry="${eyeRadius}"/></g>
      <g fill="none" stroke-linecap="round" stroke-width="4.5">
        <path d="M-43-14q13-9 26-3M43-14q-13-9-26-3" stroke="${hair}"/>
        <path d="M-8 30q8 7 16 0" stroke="#000" opacity=".22"/>
      </g>
      <path d="M-26 48h52c-6 30-46 30-52 0Z" fill="#8E3534"/><path d="M-22 49h44l-4 9h-36Z" fill="#FFF"/>
    </g>${isCourier ? cap : ''}`;
}

function drawHands({ skin, shirt, isCourier }: Visitor, seconds: number): string {
  if (isCourier) {
    return `<rect x="-108" y="206" width="216" height="150" rx="8" fill="#D2A268"/>
      <path d="M-16 206h32v62h-32Z" fill="#EBCB9C"/><rect x="30" y="290" width="58" height="40" rx="4" fill="#FFF"/>
      <g fill="${skin}"><rect x="-132" y="280" width="50" height="62" rx="22"/><rect x="92" y="280" width="42" height="62" rx="20"/></g>`;
  }
  const waveDegrees = Math.sin(seconds * 7) * 9 * Math.max(0, Math.sin(seconds * 0.8));
  return `<g transform="translate(150 370) rotate(${waveDegrees - 4})" stroke-linecap="round">
    <path d="M0-110v-50" stroke="${skin}" stroke-width="38"/>
    <path d="M0 0v-100" stroke="${shirt}" stroke-width="58"/><path d="M0 0v-100" stroke="#000" stroke-width="58" opacity=".1"/>
    <circle cy="-180" r="29" fill="${skin}"/>
    <path d="m-22-172-22-20M-17-196l-7-36M-4-198l-1-42M9-198l5-38M20-192l11-28" stroke="${skin}" stroke-width="14"/>
  </g>`;
}

/** An SVG of a visitor in front of the panel, `seconds` into the animation. */
export function drawVisitorScene(visitor: Visitor, seconds: number): string {
  const { skin, hair, shirt, hasLongHair } = visitor;
  const x = 480 + Math.sin(seconds * 0.7) * 8;
  const y = 292 + Math.sin(seconds * 1.6) * 2.5;
  const tilt = `rotate(${Math.sin(seconds * 0.9) * 3} 0 90)`;
  const longHair = `<path transform="${tilt}" d="M-94 0c0-146 188-146 188 0l10 124q-104 36-208 0Z" fill="${hair}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_SIZE.width}" height="${SCENE_SIZE.height}">
    ${drawStreet(seconds)}
    <g transform="translate(${x} ${y})">
      ${hasLongHair ? longHair : ''}
      <path d="M-170 440-156 220q6-82 122-96h68q116 14 122 96l14 220Z" fill="${shirt}"/>
      <path d="M-30 70h60l6 56c-8 44-64 44-72 0Z" fill="${skin}"/>
      <path d="M-30 70h60l3 28q-33 22-66 0Z" opacity=".1"/>
      <g transform="${tilt}">${drawHead(visitor, seconds)}</g>
      ${drawHands(visitor, seconds)}
    </g>
  </svg>`;
}
