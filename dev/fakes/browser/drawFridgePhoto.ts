const WIDTH = 1200;
const HEIGHT = 900;
const SHELF_POSITIONS = [400, 810];
const TUBS = [
  { label: 'Carrots', color: '#E8832E' },
  { label: 'Peas', color: '#6FA348' },
  { label: 'Cheese', color: '#EFC75A' },
  { label: 'Tomatoes', color: '#C9452F' },
  { label: 'Yoghurt', color: '#F3EEE2' },
  { label: 'Lettuce', color: '#9CC265' },
];

type Context = CanvasRenderingContext2D;
type Box = [x: number, y: number, width: number, height: number];

function fillBox(
  context: Context,
  fill: string | CanvasGradient,
  box: Box,
  radius = 0,
) {
  context.fillStyle = fill;
  context.beginPath();
  context.roundRect(...box, radius);
  context.fill();
}

function fillLighting(
  context: Context,
  centerColor: string,
  edgeColor: string,
) {
  const gradient = context.createRadialGradient(600, 200, 100, 600, 400, 850);
  gradient.addColorStop(0, centerColor);
  gradient.addColorStop(1, edgeColor);
  fillBox(context, gradient, [-100, -100, WIDTH + 200, HEIGHT + 200]);
}

/** Draws a lidded food tub whose bottom left corner is at `x`, `y`. */
function drawTub(
  context: Context,
  tub: (typeof TUBS)[number],
  x: number,
  y: number,
) {
  const foodHeight = 140 + Math.random() * 60;
  context.save();
  context.translate(x, y);
  context.shadowColor = 'rgba(20, 30, 40, 0.45)';
  context.shadowBlur = 36;
  fillBox(context, '#E4EAEE', [0, -240, 290, 240], 26);
  context.shadowBlur = 4;
  fillBox(context, tub.color, [10, -foodHeight - 8, 270, foodHeight], 20);
  fillBox(context, '#2F6FB5', [-10, -262, 310, 34], 10);
  fillBox(context, '#FFFFFF', [60, -136, 170, 88], 6);
  context.shadowBlur = 0;
  fillBox(context, 'rgba(255, 255, 255, 0.3)', [22, -216, 18, 190], 9);
  context.fillStyle = '#22303F';
  context.textAlign = 'center';
  context.font = 'italic 600 28px sans-serif';
  context.fillText(tub.label, 145, -98);
  context.font = '20px sans-serif';
  context.fillText('Use by Friday', 145, -66);
  context.restore();
}

/** Returns a base64 JPEG of a fridge's shelves, framed differently each time. */
export function drawFridgePhoto(): string {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The canvas has no 2D context');
  }

  context.rotate((Math.random() - 0.5) * 0.06);
  fillLighting(context, '#FAFCFD', '#8E9BA6');
  SHELF_POSITIONS.forEach((shelfY, shelfIndex) => {
    TUBS.slice(shelfIndex * 3, shelfIndex * 3 + 3).forEach((tub, index) =>
      drawTub(context, tub, 100 + index * 355, shelfY),
    );
    fillBox(context, '#77838D', [-100, shelfY, WIDTH + 200, 26]);
    fillBox(context, '#DDE3E8', [-100, shelfY + 2, WIDTH + 200, 12]);
  });
  fillLighting(context, 'rgba(255, 255, 255, 0.1)', 'rgba(10, 20, 30, 0.35)');

  return canvas.toDataURL('image/jpeg', 0.7).replace(/^data:.*?,/, '');
}
