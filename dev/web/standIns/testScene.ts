export const SCENE = { width: 1440, height: 1920 };

/** An open stud wall with a cable and an outlet box, stamped so that shots can be told apart. */
export function drawTestScene(canvas: HTMLCanvasElement, stamp: string): void {
  const pen = canvas.getContext('2d')!;
  function block(
    color: string,
    ...box: [x: number, y: number, width: number, height: number]
  ): void {
    pen.fillStyle = color;
    pen.fillRect(...box);
  }

  block('#7b6f63', 0, 0, SCENE.width, SCENE.height);
  for (let x = 60; x < SCENE.width; x += 420) {
    block('#5f554b', x + 90, 0, 30, SCENE.height);
    block('#dfbd87', x, 0, 90, SCENE.height);
  }
  block('#cfa96e', 0, 1640, SCENE.width, 90);
  block('#57534e', 0, 1730, SCENE.width, 190);

  pen.strokeStyle = '#facc15';
  pen.lineWidth = 22;
  pen.stroke(new Path2D('M1440 420C1000 470 690 380 680 820'));
  block('#1d4ed8', 570, 800, 220, 340);
  for (const y of [845, 985]) {
    block('#f8fafc', 620, y, 120, 110);
    block('#0f172a', 652, y + 28, 10, 40);
    block('#0f172a', 698, y + 28, 10, 40);
  }

  pen.fillStyle = 'white';
  pen.font = 'bold 56px sans-serif';
  pen.textAlign = 'center';
  pen.fillText(stamp, SCENE.width / 2, 1845);
}
