import { strokeBounds } from '@sayslip/core';
import { fitPadView, pointOn } from '../../src/components/approval/padView';

const [upright, sideways] = [
  { width: 360, height: 560 },
  { width: 800, height: 240 },
];

test.each([
  [upright, sideways],
  [sideways, upright],
])(
  'turning the pad from %j to %j keeps all the ink in view, unstretched',
  (before, after) => {
    const first = fitPadView(before, []);
    const strokes = [
      [
        pointOn(first, { x: 5, y: 5 }),
        pointOn(first, { x: before.width - 5, y: before.height - 5 }),
      ],
    ];
    const view = fitPadView(after, strokes);
    const ink = strokeBounds(strokes);

    expect(view.width / view.height).toBeCloseTo(after.width / after.height);
    expect([
      ink.left > view.left,
      ink.top > view.top,
      ink.right < view.left + view.width,
      ink.bottom < view.top + view.height,
    ]).toEqual([true, true, true, true]);
  },
);
