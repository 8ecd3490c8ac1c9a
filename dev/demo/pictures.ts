const pole = (top: number): string =>
  `<rect x="392" y="${top}" width="16" height="${400 - top}" fill="#4b5157"/>`;

const bag = (x: number, y: number, fill: string): string =>
  `<path transform="translate(${x} ${y})" d="M-52 0q-22-70 38-96l-12-22h52l-12 22q60 26 38 96z" fill="${fill}"/>`;

/** What stands in the street in each category's drawing. */
const SUBJECTS: Record<string, string> = {
  Pothole: `<path d="M230 500l50-42 90-14 110 8 84 30 16 44-70 42-150 10-104-28z" fill="#3a3835"/>
    <path d="M290 512l70-34 120 4 50 34-80 32-110-2z" fill="#7d97a6"/>
    <path d="M230 500l-70-14m420 40l70 26m-140 16l20 30" stroke="#3a3835" stroke-width="5"/>`,
  "Damaged pavement": `<path d="M240 330h310l40 78H200z" fill="#4d443a"/>
    <path d="M236 330l140-30 12 74-176 26zM404 338l130-34 50 84-176 14z" fill="#ddd5c6" stroke="#7d7567" stroke-width="5"/>`,
  "Street light": `${pole(60)}<path d="M400 66q70-40 130 14" fill="none" stroke="#4b5157" stroke-width="14"/>
    <path d="M500 84l78 26-24 70-84-28z" fill="#2f3438"/><path d="M500 120l26 18-14 22 38-6" stroke="#c9d3d9" stroke-width="5" fill="none"/>`,
  Litter: `<rect x="330" y="210" width="140" height="180" rx="12" fill="#2f6846"/>
    <path d="M330 214l24-50 40 18 30-36 46 68z" fill="#f1ede2"/><path d="M240 380l54-14 8 28-54 12zM500 372l44 8-8 26-44-8z" fill="#d9483b"/>
    <path d="M570 390l60-20 14 24-56 18z" fill="#f1ede2"/>`,
  "Dumped waste": `<path d="M430 170l190 24-22 200-190-20z" fill="#e6dcc3" stroke="#b3a585" stroke-width="6"/>
    ${bag(250, 392, "#26292c")}${bag(440, 404, "#2d4a73")}${bag(345, 408, "#34383c")}`,
  Graffiti: `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M190 270l40-100 34 96 50-90q-10 110 60 80t-10-70 90 80l50-96 20 96 80-70" stroke="#7a35a8" stroke-width="26"/>
    <path d="M180 290q220-40 440-6" stroke="#2bb5a3" stroke-width="12"/></g>`,
  "Traffic signal": `${pole(200)}<g transform="rotate(16 400 220)"><rect x="358" y="36" width="84" height="200" rx="16" fill="#23272a"/>
    <circle cx="400" cy="76" r="24" fill="#5c2622"/><circle cx="400" cy="136" r="24" fill="#f2b233"/><circle cx="400" cy="196" r="24" fill="#21452e"/></g>`,
  "Road sign": `<g transform="rotate(-24 400 400)">${pole(150)}<circle cx="400" cy="140" r="76" fill="#cf342b"/><rect x="346" y="126" width="108" height="28" fill="#fff"/></g>`,
  "Drain or flooding": `<path d="M90 430h620q40 90-130 130t-360 0-130-130z" fill="#6f93ab"/>
    <path d="M330 470h150" stroke="#25282a" stroke-width="56" stroke-dasharray="14 9"/><path d="M210 520h80m220 8h90" stroke="#c3d8e4" stroke-width="6"/>`,
  "Trees and parks": `<path d="M170 400l8-120h56l12 120z" fill="#6a4a30"/><path d="M210 290l330 170" stroke="#6a4a30" stroke-width="44"/>
    <g fill="#4d8445"><circle cx="540" cy="410" r="86"/><circle cx="630" cy="480" r="76"/><circle cx="500" cy="500" r="60"/></g>`,
  "Abandoned vehicle": `<path d="M150 510v-76l100-22 70-84h190l80 86 70 20v76z" fill="#9c5236"/>
    <path d="M286 412l50-62h160l54 62z" fill="#b7c7cf"/><circle cx="260" cy="510" r="46" fill="#222"/><rect x="510" y="510" width="76" height="44" fill="#b8663f"/>`,
};

const BROKEN_BENCH = `<path d="M250 250v146m300-146v146" stroke="#33383b" stroke-width="16"/>
  <path d="M226 262h348M226 296h348M226 340l170 40m20-4l158-36" stroke="#9a6a3a" stroke-width="22"/>`;

const WALLS = ["#b9765a", "#cdbb9a", "#9aa3a0"];
export const DRAWING_VARIANTS = WALLS.length;

/** A street with a problem of this category, as SVG. */
export function drawing(category: string, variant = 0): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600" width="800" height="600">
    <pattern id="bricks" width="80" height="52" patternUnits="userSpaceOnUse">
      <path d="M0 1h80M0 27h80M1 1v26M41 27v26" stroke="#000" stroke-opacity=".12" stroke-width="2"/>
    </pattern>
    <rect width="800" height="600" fill="#bcd3de"/>
    <g fill="#7fa06d"><circle cx="${90 + variant * 50}" cy="120" r="80"/><circle cx="${720 - variant * 30}" cy="130" r="66"/></g>
    <rect y="120" width="800" height="200" fill="${WALLS[variant]}"/><rect y="120" width="800" height="200" fill="url(#bricks)"/>
    <rect y="320" width="800" height="96" fill="#c4bdb0"/>
    <path d="M120 320l-60 96m220-96l-24 96m264-96l24 96m136-96l60 96" stroke="#a39c8f" stroke-width="3"/>
    <rect y="416" width="800" height="184" fill="#66686a"/><rect y="410" width="800" height="16" fill="#918c82"/>
    <path d="M0 444h800" stroke="#d8bd55" stroke-width="6"/>
    ${SUBJECTS[category] ?? BROKEN_BENCH}
  </svg>`;
}
