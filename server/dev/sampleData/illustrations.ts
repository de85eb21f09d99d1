import sharp from "sharp";

export type IllustrationName = keyof typeof ILLUSTRATIONS;

const WIDTH = 1200;
const HEIGHT = 800;
export const ILLUSTRATION_SIZE = { width: WIDTH, height: HEIGHT };

function drawSky(topColor: string, horizonColor: string): string {
  return `<linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${horizonColor}"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>`;
}

function drawGlowingDisc(x: number, y: number, radius: number, color: string): string {
  return `<radialGradient id="glow">
      <stop stop-color="${color}" stop-opacity="0.7"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius * 4}" fill="url(#glow)"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

/** Draws one ridge per color, back to front. More `octaveCount` makes the outline rougher. */
function drawRidges(colors: string[], top: number, amplitude: number, octaveCount: number): string {
  const ridges = colors.map((color, ridgeIndex) => {
    const baseline = top + (ridgeIndex * (HEIGHT - top)) / (colors.length + 0.3);
    const points = Array.from({ length: WIDTH / 4 + 1 }, (_, pointIndex) => {
      const x = pointIndex * 4;
      let y = baseline;
      for (let octave = 0; octave < octaveCount; octave++) {
        const phase = ridgeIndex * (2.4 + octave) + octave;
        y += (Math.sin((x / 190) * 2.13 ** octave + phase) * amplitude) / 2.2 ** octave;
      }
      return `${x},${y.toFixed(1)}`;
    });
    return `<polygon points="0,${HEIGHT} ${points.join(" ")} ${WIDTH},${HEIGHT}" fill="${color}"/>`;
  });
  return ridges.join("");
}

function drawStars(): string {
  const stars = Array.from({ length: 90 }, (_, index) => {
    const x = (index * index * 137) % (WIDTH + 1);
    const y = (index * index * index * 61) % 461;
    return `<circle cx="${x}" cy="${y}" r="${1 + (index % 3) * 0.6}" fill="#fff" opacity="0.7"/>`;
  });
  return stars.join("");
}

function drawReflection(x: number, top: number, color: string): string {
  const ripples = Array.from({ length: 14 }, (_, index) => {
    const rippleX = x + Math.sin(index * 2.1) * (6 + index * 3);
    return `<ellipse cx="${rippleX}" cy="${top + index * (10 + index * 0.7)}"
      rx="${40 + index * 7}" ry="${2 + index * 0.2}" fill="${color}" opacity="${0.8 - index * 0.045}"/>`;
  });
  return ripples.join("");
}

const ILLUSTRATIONS = {
  mountains: [
    drawSky("#7FA9CF", "#FCE3C3"),
    drawGlowingDisc(860, 250, 52, "#FFF6DE"),
    drawRidges(["#B7C3DA", "#91A6C6", "#6785AB", "#41628A", "#22405F"], 350, 55, 6),
  ],
  dunes: [
    drawSky("#51427F", "#F9B67F"),
    drawGlowingDisc(380, 370, 70, "#FFE9B8"),
    drawRidges(["#E89B6B", "#D07A55", "#A9573F", "#743733"], 440, 42, 1),
  ],
  moonlitSea: [
    drawSky("#0B1838", "#40689A"),
    drawStars(),
    drawGlowingDisc(740, 330, 66, "#FBF1D3"),
    drawRidges(["#244A75", "#1C3D65", "#153155", "#0E2442"], 480, 3, 3),
    drawReflection(740, 496, "#FBF1D3"),
  ],
  hills: [
    drawSky("#8CC7DA", "#F6F3D2"),
    drawGlowingDisc(300, 210, 48, "#FFFBE6"),
    drawRidges(["#B9D3B0", "#97C08A", "#6FA567", "#47844F", "#2A6041"], 380, 40, 2),
  ],
};

/** Renders the landscape as a JPEG. */
export function drawIllustration(name: IllustrationName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${ILLUSTRATIONS[name].join("")}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
